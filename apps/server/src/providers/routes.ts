import { BADGES } from '@cotiza/domain';
import {
  deletionSchema,
  idParams,
  pageOf,
  pageQuery,
  profileChangesSchema,
  providerSchema,
  reviewSchema,
} from '@cotiza/domain/schemas';
import * as z from 'zod';
import type { Api } from '../http/api';
import { requestDeletion, summariseDeletion } from './deletion';
import { editProfile, findProvider, ruleOnBadge } from './providers';
import { listReviews } from './reviews';
import { profileView } from './views';

const badgeRuling = {
  params: idParams.extend({ badge: z.enum(BADGES) }),
  returns: providerSchema,
};

export function providerRoutes({ provider, operations, services }: Api) {
  const { db, clock } = services;

  provider(
    'GET /profile',
    { summary: 'The signed-in business', returns: providerSchema },
    async ({ providerId }) => profileView(await findProvider(db, providerId)),
  );

  provider(
    'PATCH /profile',
    {
      summary: 'Edit the business or its alerts',
      body: profileChangesSchema,
      returns: providerSchema,
    },
    async ({ providerId, body, change }) =>
      profileView(await change(tx => editProfile(tx, providerId, body))),
  );

  provider(
    'GET /profile/reviews',
    {
      summary: 'Reviews, newest first',
      query: pageQuery,
      returns: pageOf(reviewSchema),
    },
    ({ providerId, query }) => listReviews(db, providerId, query),
  );

  provider(
    'GET /account/deletion',
    {
      summary: 'What deleting the account would leave behind',
      returns: deletionSchema,
    },
    ({ providerId }) => summariseDeletion(db, providerId, clock.now()),
  );

  provider(
    'POST /account/deletion',
    {
      summary: 'Disable the account now and purge it later',
      returns: deletionSchema,
    },
    ({ providerId }) => requestDeletion(services, providerId),
  );

  operations(
    'PUT /ops/providers/:id/badges/:badge',
    { summary: 'Grant a badge', ...badgeRuling },
    async ({ params, change }) =>
      profileView(
        await change(tx => ruleOnBadge(tx, params.id, params.badge, true)),
      ),
  );

  operations(
    'DELETE /ops/providers/:id/badges/:badge',
    { summary: 'Remove a badge', ...badgeRuling },
    async ({ params, change }) =>
      profileView(
        await change(tx => ruleOnBadge(tx, params.id, params.badge, false)),
      ),
  );
}

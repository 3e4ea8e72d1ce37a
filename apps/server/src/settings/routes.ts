import { POLICY, REQUEST_KINDS, SPECIALTIES_BY_CATEGORY } from '@cotiza/domain';
import {
  commissionTermsSchema,
  serviceSettingsSchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { changeTerms, currentTerms } from './settings';

const specialties = REQUEST_KINDS.flatMap(category =>
  SPECIALTIES_BY_CATEGORY[category].map(id => ({ id, category })),
);

export function settingsRoutes({ anyone, operations, services }: Api) {
  const describeService = async () => ({
    ...(await currentTerms(services.db)),
    now: services.clock.now().toISOString(),
    mode: services.config.APP_MODE,
    referralCreditDop: POLICY.referralCreditDop,
    specialties,
  });

  anyone(
    'GET /settings',
    {
      summary: 'The time, the commission and the specialties',
      returns: serviceSettingsSchema,
    },
    describeService,
  );

  operations(
    'PATCH /ops/settings',
    {
      summary: 'Set the commission for quotes sent or edited from now on',
      body: commissionTermsSchema.partial(),
      returns: serviceSettingsSchema,
    },
    async ({ body, change }) => {
      await change(tx => changeTerms(tx.db, body));
      return describeService();
    },
  );
}

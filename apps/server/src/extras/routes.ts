import { extraWorkSchema, newExtraSchema } from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { decideExtra, proposeExtra, withdrawExtra } from './extras';
import { extraView } from './views';

export function extraRoutes({ provider, customer }: Api) {
  const returns = extraWorkSchema;

  provider(
    'POST /quotes/:id/extras',
    {
      summary: 'Propose extra work on an accepted job',
      body: newExtraSchema,
      returns,
      creates: true,
    },
    ({ providerId, params, body, change }) =>
      change(async tx =>
        extraView(await proposeExtra(tx, providerId, params.id, body)),
      ),
  );

  provider(
    'POST /extras/:id/withdraw',
    { summary: 'Withdraw a pending extra', returns },
    ({ providerId, params, change }) =>
      change(async tx =>
        extraView(await withdrawExtra(tx, providerId, params.id)),
      ),
  );

  customer(
    'POST /customer/extras/:id/approve',
    {
      summary: 'Approve an extra, which charges the added commission',
      returns,
    },
    ({ params, change }) =>
      change(async tx =>
        extraView(await decideExtra(tx, params.id, 'approve')),
      ),
  );

  customer(
    'POST /customer/extras/:id/decline',
    { summary: 'Decline an extra', returns },
    ({ params, change }) =>
      change(async tx =>
        extraView(await decideExtra(tx, params.id, 'decline')),
      ),
  );
}

import { POLICY } from '@cotiza/domain';
import {
  invitationSchema,
  pageOf,
  pageQuery,
  referralSchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { findProvider } from '../providers/providers';
import { listReferrals } from './referrals';

export function referralRoutes({ provider, services: { db } }: Api) {
  provider(
    'POST /referrals',
    {
      summary: 'Your referral code, with a text to share',
      returns: invitationSchema,
    },
    async ({ providerId }) => {
      const { referralCode } = await findProvider(db, providerId);
      return {
        code: referralCode,
        shareText: `Cotiza gratis a clientes cerca de tu negocio. Regístrate en Cotiza con mi código ${referralCode}.`,
        creditDop: POLICY.referralCreditDop,
      };
    },
  );

  provider(
    'GET /referrals',
    {
      summary: 'Those you invited, newest first',
      query: pageQuery,
      returns: pageOf(referralSchema),
    },
    ({ providerId, query }) => listReferrals(db, providerId, query),
  );
}

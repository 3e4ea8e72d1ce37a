import {
  commissionOn,
  isAtMinimum,
  jobPartsOf,
  toCentavos,
  withExtra,
  type Centavos,
  type ProviderQuote,
} from '@cotiza/domain';
import { useSession } from '../context/SessionContext';
import { useProfile } from './useAccount';
import { useCommissionTerms } from './useSettings';

/** What the customer's yes would cost. `job` is the accepted quote that an extra adds to. */
export function useSendCost(
  total: Centavos,
  requestId: string,
  job: ProviderQuote | undefined,
) {
  const { isSignedIn } = useSession();
  const currentTerms = useCommissionTerms();
  const profile = useProfile().data;
  const terms = job ?? currentTerms;
  const after = job
    ? withExtra(jobPartsOf(job), total, toCentavos(job.commissionDop), terms)
    : { total, commission: commissionOn(total, terms) };
  const added = after.total - toCentavos(job?.jobTotalDop);
  const balance = isSignedIn ? profile && toCentavos(profile.balanceDop) : 0;
  return {
    terms,
    commission: after.commission,
    isMinimum: isAtMinimum(after.total, terms),
    jobTotal: after.total,
    /** The part of the visit fee that this extra takes off. */
    credit: total - added,
    kept: added - after.commission,
    balanceAfter:
      balance === undefined ? undefined : balance - after.commission,
    isSignUpSend: !isSignedIn || profile?.freeSendRequestId === requestId,
  };
}

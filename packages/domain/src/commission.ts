import { LIMITS } from './limits';
import { divideHalfUp, toCentavos, type Centavos } from './money';
import { jobTotal, type JobParts } from './totals';

export interface CommissionTerms {
  commissionPercent: number;
  minCommissionDop: number;
}

export function commissionOn(
  total: Centavos,
  terms: CommissionTerms,
): Centavos {
  const basisPoints = BigInt(Math.round(terms.commissionPercent * 100));
  return Math.max(
    divideHalfUp(BigInt(total) * basisPoints, 10_000n),
    toCentavos(terms.minCommissionDop),
  );
}

/** Whether the minimum, not the rate, sets the commission. */
export const isAtMinimum = (total: Centavos, terms: CommissionTerms) =>
  commissionOn(total, terms) >
  commissionOn(total, { ...terms, minCommissionDop: 0 });

/** What approving one more extra would make of the job, and the commission that it would add. */
export function withExtra(
  job: JobParts,
  extra: Centavos,
  charged: Centavos,
  terms: CommissionTerms,
) {
  const total = jobTotal({
    ...job,
    approvedExtras: job.approvedExtras + extra,
  });
  return {
    total,
    commission: Math.max(0, commissionOn(total, terms) - charged),
  };
}

/** What a balance lacks to cover a commission, debt included. */
export const shortfallOf = (
  commission: Centavos,
  balance: Centavos,
): Centavos => Math.max(0, commission - balance);

/** The top-up, in whole pesos, that comes nearest to covering a shortfall. */
export const topUpFor = (shortfallDop: number) =>
  Math.min(
    LIMITS.maxTopUpDop,
    Math.max(LIMITS.minTopUpDop, Math.ceil(shortfallDop)),
  );

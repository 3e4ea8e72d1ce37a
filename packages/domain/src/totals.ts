import {
  divideHalfUp,
  sumOf,
  toCentavos,
  toThousandths,
  type Centavos,
} from './money';
import type { Coverage, PricedLine } from './schemas/offer';
import type { ListItem } from './schemas/request';

type Line = Pick<
  PricedLine,
  'itemId' | 'inStock' | 'unitPriceDop' | 'offeredQuantity'
>;

export interface Priceable {
  lines: readonly Line[];
  labourDop?: number | null;
  visitFeeDop?: number | null;
  deliveryFeeDop?: number | null;
}

export interface Totals {
  /** The lines, summed exactly and rounded once. */
  goods: Centavos;
  /** What `goods` differs by from the rounded lines that a screen shows. */
  rounding: Centavos;
  total: Centavos;
  partial: boolean;
  coverage: Coverage;
}

const exactLine = (item: ListItem, line: Line) =>
  BigInt(toThousandths(line.offeredQuantity ?? item.quantity)) *
  BigInt(toCentavos(line.unitPriceDop));

export const lineTotal = (item: ListItem, line: Line): Centavos =>
  divideHalfUp(exactLine(item, line), 1000n);

export const isShort = (item: ListItem, line: Line) =>
  line.inStock &&
  line.offeredQuantity !== null &&
  line.offeredQuantity < item.quantity;

/** Each item beside its line, in the list's order. Items with no line are left out. */
export function pairLines<L extends Line>(
  items: readonly ListItem[],
  lines: readonly L[],
) {
  const byItem = new Map(lines.map(line => [line.itemId, line]));
  return items.flatMap(item => {
    const line = byItem.get(item.id);
    return line ? [{ item, line }] : [];
  });
}

/** `items` are the request's items followed by those that the provider added. */
export function totalsOf(items: readonly ListItem[], offer: Priceable): Totals {
  const pairs = pairLines(items, offer.lines);
  const priced = pairs.filter(({ line }) => line.inStock);
  const short = priced.filter(({ item, line }) => isShort(item, line)).length;
  const exactLines = priced.map(({ item, line }) => exactLine(item, line));
  const goods = divideHalfUp(
    exactLines.reduce((sum, exact) => sum + exact, 0n),
    1000n,
  );
  return {
    goods,
    rounding:
      goods - sumOf(exactLines.map(exact => divideHalfUp(exact, 1000n))),
    total:
      goods +
      toCentavos(offer.labourDop) +
      toCentavos(offer.visitFeeDop) +
      toCentavos(offer.deliveryFeeDop),
    partial: short > 0 || priced.length < pairs.length,
    coverage: { priced: priced.length, short, total: items.length },
  };
}

export interface JobParts {
  quoteTotal: Centavos;
  approvedExtras: Centavos;
  /** The visit fee, where the shop promised that it counts toward the repair. */
  creditableFee: Centavos;
}

export const feeCredit = (job: JobParts): Centavos =>
  Math.min(job.creditableFee, job.approvedExtras);

export const jobTotal = (job: JobParts): Centavos =>
  job.quoteTotal + job.approvedExtras - feeCredit(job);

/** The parts of a job's total, from a quote as the API gives it. */
export function jobPartsOf(quote: {
  totalDop: number;
  visitFeeDop: number | null;
  visit: { feeCredited: boolean } | null;
  extras: readonly { status: string; totalDop: number }[];
}): JobParts {
  const approved = quote.extras.filter(extra => extra.status === 'approved');
  return {
    quoteTotal: toCentavos(quote.totalDop),
    approvedExtras: sumOf(approved.map(extra => toCentavos(extra.totalDop))),
    creditableFee: quote.visit?.feeCredited ? toCentavos(quote.visitFeeDop) : 0,
  };
}

import {
  holdsContact,
  looksSlipped,
  pairLines,
  POLICY,
  resolveOffer,
  resolveWork,
  toCentavos,
  type FieldProblem,
  type PostedRequest,
  type ProviderQuote,
  type RememberedPrice,
} from '@cotiza/domain';
import { offerSchema } from '@cotiza/domain/schemas';
import type { Draft } from './draft';
import { readDraft } from './reading';

export type PriceLookup = (item: {
  name: string;
  unit: string;
}) => RememberedPrice | undefined;

/** What the server would refuse in a draft whose rows are all answered. */
export function problemsOf(
  draft: Draft,
  request: PostedRequest,
  now: Date,
): FieldProblem[] {
  const { input } = readDraft(draft, request);
  if (!draft.extraFor) return resolveOffer(request, input, now).problems;
  return [
    ...(draft.title.trim() === ''
      ? [{ path: 'title', code: 'required' } as const]
      : []),
    ...resolveWork([], input).problems,
  ];
}

/** What is allowed, but worth a second look before sending. */
export function doubtsOf(
  draft: Draft,
  request: PostedRequest,
  priceOf: PriceLookup,
) {
  const { items, input, totals } = readDraft(draft, request);
  const slipped = pairLines(items, input.lines).flatMap(
    ({ item, line: { unitPriceDop } }) => {
      const beforeDop = priceOf(item)?.unitPriceDop;
      return unitPriceDop &&
        beforeDop &&
        looksSlipped(toCentavos(unitPriceDop), toCentavos(beforeDop))
        ? [{ item, unitPriceDop, beforeDop }]
        : [];
    },
  );
  const typedTexts = [
    draft.note,
    ...[...draft.tasks, ...draft.addedItems].map(({ name }) => name),
    ...input.lines.map(line => line.brand ?? ''),
  ];
  return {
    slipped,
    isLarge: totals.total >= toCentavos(POLICY.largeTotalDop),
    hidesContact: !draft.extraFor && typedTexts.some(holdsContact),
  };
}

/** Whether the server's quote shows that a send of this very draft got through. */
export function hasLanded(
  draft: Draft,
  request: PostedRequest,
  quote: ProviderQuote,
) {
  const { input, totals } = readDraft(draft, request);
  if (draft.extraFor) {
    return quote.extras
      .slice(draft.extrasBefore)
      .some(
        extra =>
          ['pending', 'approved'].includes(extra.status) &&
          extra.title === draft.title.trim() &&
          toCentavos(extra.totalDop) === totals.total,
      );
  }
  if (
    draft.replaces?.quoteId === quote.id &&
    quote.version <= draft.replaces.version
  )
    return false;
  // Accepting for pickup has since dropped the delivery fee.
  const dropsFee =
    quote.chosenFulfilment !== null && quote.chosenFulfilment !== 'delivery';
  const mine = {
    ...resolveOffer(request, input, quote.sentAt).value,
    ...(dropsFee && { deliveryFeeDop: quote.deliveryFeeDop }),
  };
  return (
    JSON.stringify(offerSchema.safeParse(mine).data) ===
    JSON.stringify(offerSchema.parse(quote))
  );
}

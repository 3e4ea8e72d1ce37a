import {
  DEFAULT_VISIT,
  defaultBasis,
  DEFAULTS,
  formatAmount,
  isWork,
  toCentavos,
  type Fulfilment,
  type ListItem,
  type Offer,
  type PartCondition,
  type PostedRequest,
  type PricedLine,
  type ProviderQuote,
  type RememberedPrice,
  type VisitOffer,
} from '@cotiza/domain';

/** With `quoteId` and no purpose, a new quote starts from that one's prices. */
export interface EditorTarget {
  requestId: string;
  quoteId?: string;
  purpose?: 'edit' | 'extra';
}

/** A row with no price that is not `out` is unanswered: blank is never zero. */
export interface RowAnswer {
  /** As typed. */
  price: string;
  out?: boolean;
  offered?: number | null;
  brand?: string | null;
  substitute?: boolean;
  condition?: PartCondition | null;
  /** Set while the price is a remembered one, untouched: when it was last sent. */
  rememberedAt?: string;
  /** What undoing the fill goes back to. */
  beforeFill?: RowAnswer;
}

export interface TypedTask {
  id: string;
  name: string;
  amount: string;
}

/** A quote or an extra as it is being typed. It is stored on phones, so it must stay readable. */
export interface Draft {
  id: string;
  requestId: string;
  /** The job, when this is an extra. */
  extraFor: string | null;
  /** How many extras the job had when this one was begun. None of those is this one, however alike. */
  extrasBefore?: number;
  /** The sent quote that this would edit. */
  replaces: { quoteId: string; version: number } | null;
  rows: Record<string, RowAnswer>;
  addedItems: ListItem[];
  tasks: TypedTask[];
  title: string;
  basis: Offer['basis'];
  visit: VisitOffer | null;
  visitFee: string;
  fulfilment: Fulfilment[];
  deliveryFee: string;
  estDays: number | null;
  warrantyDays: number | null;
  /** Null keeps the day that the sent quote has. */
  validityDays: number | null;
  note: string;
  /** Stored before a send, and kept until the server's answer is known. */
  sendKey: string | null;
  /** Null until the user changes something. */
  savedAt: number | null;
}

export const BLANK_ROW: RowAnswer = { price: '' };

export const draftIdOf = ({ requestId, quoteId, purpose }: EditorTarget) =>
  purpose === 'extra' ? `extra:${quoteId}` : `quote:${requestId}`;

export const isUnansweredRow = (row: RowAnswer = BLANK_ROW) =>
  !row.out && row.price.trim() === '';

/** An extra prices only what the shop adds. */
export const itemsOf = (
  draft: Pick<Draft, 'extraFor' | 'addedItems'>,
  request: PostedRequest,
) => [...(draft.extraFor ? [] : request.items), ...draft.addedItems];

export const typedAmount = (dop: number | null) =>
  dop ? formatAmount(toCentavos(dop)) : '';

/** A row with its remembered price. A brand or condition that the user has set stays. */
export function filledRow(
  row: RowAnswer = BLANK_ROW,
  price: RememberedPrice | undefined,
): RowAnswer {
  if (!price) return row;
  const { brand, substitute, condition } =
    row.brand || row.substitute || row.condition ? row : price;
  const beforeFill = { ...row, beforeFill: undefined };
  return {
    ...row,
    brand,
    substitute,
    condition,
    price: typedAmount(price.unitPriceDop),
    rememberedAt: price.pricedAt,
    beforeFill,
  };
}

const answerOf = ({
  inStock,
  unitPriceDop,
  offeredQuantity,
  brand,
  substitute,
  condition,
}: PricedLine): RowAnswer => ({
  price: typedAmount(unitPriceDop),
  out: !inStock,
  offered: offeredQuantity,
  brand,
  substitute,
  condition,
});

function tasksOf({
  labourTasks,
  labourDop,
  request,
}: ProviderQuote): TypedTask[] {
  if (labourTasks.length > 0)
    return labourTasks.map((task, index) => ({
      id: `task-${index}`,
      name: task.name,
      amount: typedAmount(task.amountDop),
    }));
  return labourDop || isWork(request.kind)
    ? [{ id: 'task-0', name: '', amount: typedAmount(labourDop) }]
    : [];
}

/** What a quote for another request can lend: the shop's own parts, labour and terms. */
export function borrowedFrom(quote: ProviderQuote, request: PostedRequest) {
  const added = new Set(quote.addedItems.map(item => item.id));
  const lines =
    quote.requestId === request.id
      ? quote.lines
      : quote.lines.filter(line => added.has(line.itemId));
  const visit = quote.visit && {
    place: quote.visit.place,
    feeCredited: quote.visit.feeCredited,
    windows: [],
  };
  return {
    rows: Object.fromEntries(lines.map(line => [line.itemId, answerOf(line)])),
    addedItems: quote.addedItems,
    tasks: tasksOf(quote),
    basis: quote.basis,
    visit: visit ?? (request.siteVisit ? DEFAULT_VISIT : null),
    visitFee: typedAmount(quote.visitFeeDop),
    estDays: quote.estDays,
    warrantyDays: quote.warrantyDays,
  } satisfies Partial<Draft>;
}

export function newDraft(
  target: EditorTarget,
  request: PostedRequest,
  quote: ProviderQuote | undefined,
  now: Date,
): Draft {
  const extraFor = target.purpose === 'extra' ? (target.quoteId ?? null) : null;
  const blank: Draft = {
    id: draftIdOf(target),
    requestId: request.id,
    extraFor,
    replaces: null,
    rows: {},
    addedItems: [],
    tasks: isWork(request.kind) ? [{ id: 'task-0', name: '', amount: '' }] : [],
    title: '',
    basis: extraFor ? 'firm' : defaultBasis(request),
    visit: request.siteVisit && !extraFor ? DEFAULT_VISIT : null,
    visitFee: '',
    fulfilment: request.fulfilment,
    deliveryFee: '',
    estDays: null,
    warrantyDays: isWork(request.kind) ? DEFAULTS.warrantyDays : null,
    validityDays: DEFAULTS.validityDays,
    note: '',
    sendKey: null,
    savedAt: null,
  };
  if (!quote) return blank;
  if (extraFor) return { ...blank, extrasBefore: quote.extras.length };

  const borrowed = borrowedFrom(quote, request);
  const windows =
    quote.visit?.windows.filter(window => new Date(window.startsAt) > now) ??
    [];
  return {
    ...blank,
    ...borrowed,
    visit: borrowed.visit && { ...borrowed.visit, windows },
    fulfilment: quote.fulfilment,
    deliveryFee: typedAmount(quote.deliveryFeeDop),
    note: quote.note,
    ...(target.purpose === 'edit' && {
      replaces: { quoteId: quote.id, version: quote.version },
      validityDays: null,
    }),
  };
}

import { isWork } from './catalog';
import { hasStarted, type Instant } from './days';
import { DEFAULTS, LIMITS } from './limits';
import { sumOf, toCentavos, toDop } from './money';
import type { FieldCode, FieldProblem } from './problems';
import type {
  Offer,
  OfferInput,
  PricedLine,
  VisitOffer,
  VisitWindow,
  Work,
  WorkInput,
} from './schemas/offer';
import type { ListItem, PostedRequest } from './schemas/request';
import { totalsOf, type Priceable, type Totals } from './totals';

export const DEFAULT_VISIT: VisitOffer = {
  place: 'customer',
  windows: [],
  feeCredited: false,
};

type Quotable = Pick<
  PostedRequest,
  'kind' | 'items' | 'fulfilment' | 'siteVisit'
>;

/** Usable only when `problems` is empty. */
export interface Resolved<Value> {
  value: Value;
  totals: Totals;
  problems: FieldProblem[];
}

const problemIf = (
  wrong: boolean,
  path: string,
  code: FieldCode,
): FieldProblem[] => (wrong ? [{ path, code }] : []);

function lineProblem(
  line: PricedLine,
  item: ListItem | undefined,
): [string, FieldCode] | null {
  if (!item) return ['itemId', 'unknown_item'];
  if (!line.inStock)
    return line.unitPriceDop === null
      ? null
      : ['unitPriceDop', 'priced_but_out_of_stock'];
  if (!line.unitPriceDop) return ['unitPriceDop', 'price_required'];
  return (line.offeredQuantity ?? 0) > item.quantity
    ? ['offeredQuantity', 'more_than_asked']
    : null;
}

function lineProblems(
  items: readonly ListItem[],
  lines: readonly PricedLine[],
) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const problems = problemIf(
    itemsById.size < items.length,
    'addedItems',
    'duplicate',
  );
  const answered = new Set<string>();
  lines.forEach((line, index) => {
    const problem = answered.has(line.itemId)
      ? (['itemId', 'duplicate'] as const)
      : lineProblem(line, itemsById.get(line.itemId));
    if (problem)
      problems.push({ path: `lines.${index}.${problem[0]}`, code: problem[1] });
    answered.add(line.itemId);
  });
  return [
    ...problems,
    ...problemIf(
      items.some(item => !answered.has(item.id)),
      'lines',
      'missing_line',
    ),
  ];
}

const NOT_IN_STOCK = {
  offeredQuantity: null,
  brand: null,
  substitute: false,
  condition: null,
};

/** The parts and labour of a quote or an extra, with defaults filled in, totalled and checked. */
export function resolveWork(
  requestItems: readonly ListItem[],
  input: WorkInput,
  fees: Pick<Priceable, 'visitFeeDop' | 'deliveryFeeDop'> = {},
): Resolved<Work> {
  const { addedItems = [], labourTasks = [], lines = [] } = input;
  const tasksDop =
    labourTasks.length > 0
      ? toDop(sumOf(labourTasks.map(task => toCentavos(task.amountDop))))
      : null;
  const value: Work = {
    addedItems,
    lines: lines.map(line =>
      line.inStock ? line : { ...line, ...NOT_IN_STOCK },
    ),
    labourTasks,
    labourDop: tasksDop ?? input.labourDop ?? null,
    estDays: input.estDays ?? null,
  };
  const items = [...requestItems, ...addedItems];
  const totals = totalsOf(items, { ...value, ...fees });
  const wrongLines = lineProblems(items, value.lines);
  const problems = [
    ...wrongLines,
    ...problemIf(
      tasksDop !== null && (input.labourDop ?? tasksDop) !== tasksDop,
      'labourDop',
      'labour_mismatch',
    ),
    ...problemIf(
      wrongLines.length === 0 && totals.goods === 0 && !value.labourDop,
      items.length > 0 ? 'lines' : 'labourDop',
      'nothing_priced',
    ),
    ...problemIf(
      totals.total > toCentavos(LIMITS.maxAmountDop),
      'totalDop',
      'total_too_large',
    ),
  ];
  return { value, totals, problems };
}

function offerProblems(
  request: Quotable,
  offer: Offer,
  now: Instant,
  windowsSetBefore: readonly VisitWindow[],
) {
  const goodsOnly = !isWork(request.kind);
  const isNew = (window: VisitWindow) =>
    !windowsSetBefore.some(
      old => old.startsAt === window.startsAt && old.endsAt === window.endsAt,
    );
  return [
    ...problemIf(
      goodsOnly && offer.addedItems.length > 0,
      'addedItems',
      'work_only',
    ),
    ...problemIf(
      goodsOnly && offer.visit !== null,
      offer.visitFeeDop ? 'visitFeeDop' : 'visit',
      'work_only',
    ),
    ...problemIf(
      goodsOnly && offer.basis === 'diagnosis',
      'basis',
      'work_only',
    ),
    ...problemIf(
      offer.basis === 'diagnosis' && !offer.labourDop,
      'labourDop',
      'diagnosis_needs_labour',
    ),
    ...problemIf(
      offer.fulfilment.some(way => !request.fulfilment.includes(way)),
      'fulfilment',
      'not_offered',
    ),
    ...problemIf(
      Boolean(offer.deliveryFeeDop) && !offer.fulfilment.includes('delivery'),
      'deliveryFeeDop',
      'fee_without_delivery',
    ),
    ...(offer.visit?.windows ?? []).flatMap((window, index) =>
      problemIf(
        isNew(window) && hasStarted(window, now),
        `visit.windows.${index}.startsAt`,
        'in_the_past',
      ),
    ),
  ];
}

export const defaultBasis = (request: Pick<Quotable, 'siteVisit'>) =>
  request.siteVisit ? 'diagnosis' : 'firm';

/** A whole quote, with defaults filled in, totalled and checked against its request. */
export function resolveOffer(
  request: Quotable,
  input: OfferInput,
  now: Instant,
  windowsSetBefore: readonly VisitWindow[] = [],
): Resolved<Offer> {
  const fees = {
    visitFeeDop: input.visitFeeDop ?? null,
    deliveryFeeDop: input.deliveryFeeDop ?? null,
  };
  const work = resolveWork(request.items, input, fees);
  const needsVisit = request.siteVisit || Boolean(fees.visitFeeDop);
  const value: Offer = {
    ...work.value,
    ...fees,
    note: input.note ?? '',
    fulfilment: input.fulfilment ?? request.fulfilment,
    basis: input.basis ?? defaultBasis(request),
    warrantyDays:
      input.warrantyDays ??
      (isWork(request.kind) ? DEFAULTS.warrantyDays : null),
    visit: input.visit ?? (needsVisit ? DEFAULT_VISIT : null),
  };
  return {
    value,
    totals: work.totals,
    problems: [
      ...work.problems,
      ...offerProblems(request, value, now, windowsSetBefore),
    ],
  };
}

/** The input that an edit amounts to. Labour is one thing, whichever of its two fields names it. */
export function applyChanges(offer: Offer, changes: OfferInput): OfferInput {
  const setsLabour =
    changes.labourDop !== undefined || changes.labourTasks !== undefined;
  return {
    ...offer,
    ...(setsLabour && { labourDop: null, labourTasks: [] }),
    ...changes,
  };
}

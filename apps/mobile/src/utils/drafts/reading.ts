import {
  parseAmount,
  sumOf,
  toDop,
  totalsOf,
  type ListItem,
  type OfferInput,
  type PostedRequest,
  type PricedLine,
  type Totals,
  type TypedNumber,
} from '@cotiza/domain';
import { t } from 'i18next';
import {
  isUnansweredRow,
  itemsOf,
  type Draft,
  type RowAnswer,
  type TypedTask,
} from './draft';

/** Null for a blank box. */
export const readAmount = (text: string): TypedNumber | null =>
  text.trim() === '' ? null : parseAmount(text);

/** Zero is a fair fee, and the same as none. */
export function readFee(text: string) {
  const typed = readAmount(text);
  return typed && !typed.ok && typed.problem === 'zero' ? null : typed;
}

/** A task with a name needs its price; one with neither is left out. */
export const readTask = (task: TypedTask) =>
  task.name.trim() === '' ? readAmount(task.amount) : parseAmount(task.amount);

export const centavosOf = (typed: TypedNumber | null) =>
  typed?.ok ? typed.value : 0;
export const labourOf = (tasks: readonly TypedTask[]) =>
  sumOf(tasks.map(task => centavosOf(readTask(task))));

function parseRow(itemId: string, row: RowAnswer): PricedLine | null {
  const price = row.out ? null : parseAmount(row.price);
  if (price && !price.ok) return null;
  const {
    offered = null,
    brand = null,
    substitute = false,
    condition = null,
  } = row.out ? {} : row;
  return {
    itemId,
    inStock: !row.out,
    unitPriceDop: price && toDop(price.value),
    offeredQuantity: offered,
    brand,
    substitute,
    condition,
  };
}

// A keystroke replaces one row's object, so the other 499 of a long list are not parsed again.
const parsedRows = new WeakMap<RowAnswer, PricedLine | null>();

/** Null while the row is unanswered or its price is not understood. */
export function readRow(itemId: string, row: RowAnswer | undefined) {
  if (!row) return null;
  const known = parsedRows.get(row);
  if (known === null || known?.itemId === itemId) return known;
  const line = parseRow(itemId, row);
  parsedRows.set(row, line);
  return line;
}

export interface DraftReading {
  items: ListItem[];
  /** Ids of items. */
  unanswered: string[];
  /** Ids of the boxes whose text is not understood: items, tasks and the two fees. */
  misread: string[];
  input: OfferInput & { lines: PricedLine[] };
  totals: Totals;
}

function readLabour(tasks: readonly TypedTask[]) {
  const priced = tasks.flatMap(task => {
    const amount = centavosOf(readTask(task));
    return amount > 0
      ? [{ name: task.name.trim(), amountDop: toDop(amount) }]
      : [];
  });
  const isItemised = priced.length > 1 || priced.some(task => task.name !== '');
  return {
    labourDop: toDop(labourOf(tasks)) || null,
    labourTasks: isItemised
      ? priced.map(task => ({ ...task, name: task.name || t('line.labour') }))
      : [],
  };
}

function parseDraft(draft: Draft, request: PostedRequest): DraftReading {
  const items = itemsOf(draft, request);
  const lines: PricedLine[] = [];
  const unanswered: string[] = [];
  const misread: string[] = [];
  for (const { id } of items) {
    const line = readRow(id, draft.rows[id]);
    if (line) lines.push(line);
    else (isUnansweredRow(draft.rows[id]) ? unanswered : misread).push(id);
  }

  const visitFee = draft.visit && readFee(draft.visitFee);
  const deliveryFee = draft.fulfilment.includes('delivery')
    ? readFee(draft.deliveryFee)
    : null;
  const boxes = [
    ...draft.tasks.map(task => [task.id, readTask(task)] as const),
    ['visitFee', visitFee] as const,
    ['deliveryFee', deliveryFee] as const,
  ];
  misread.push(
    ...boxes.filter(([, typed]) => typed?.ok === false).map(([id]) => id),
  );

  const work = {
    lines,
    addedItems: draft.addedItems,
    ...readLabour(draft.tasks),
    estDays: draft.estDays,
  };
  const { fulfilment, basis, warrantyDays, visit } = draft;
  const terms = {
    fulfilment,
    basis,
    warrantyDays,
    visit,
    note: draft.note.trim(),
    visitFeeDop: toDop(centavosOf(visitFee)) || null,
    deliveryFeeDop: toDop(centavosOf(deliveryFee)) || null,
  };
  const input = draft.extraFor ? work : { ...work, ...terms };
  return { items, unanswered, misread, input, totals: totalsOf(items, input) };
}

const parsedDrafts = new WeakMap<Draft, DraftReading>();

/** What a draft amounts to so far. Its totals come from the same function as the server's. */
export function readDraft(draft: Draft, request: PostedRequest) {
  const reading = parsedDrafts.get(draft) ?? parseDraft(draft, request);
  parsedDrafts.set(draft, reading);
  return reading;
}

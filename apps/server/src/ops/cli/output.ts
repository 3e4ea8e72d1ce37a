import { wallClock } from '@cotiza/domain';
import Table from 'cli-table3';

/** Users' text must not move the cursor, recolour the terminal or reverse the line. */
export const printable = (text: string) =>
  text.replace(/[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' ');

export const dominicanTime = (instant: string | null) =>
  instant
    ? wallClock(instant).toISOString().slice(0, 16).replace('T', ' ')
    : '';

type Line = string | number | null;

/** Each heading with its cell. A cell of several lines is an array. */
export type Columns<Row> = Record<string, (row: Row) => Line | Line[]>;

// Up to 45 characters, broken between words where there are any.
const ONE_LINE = /\S.{0,44}(?=\s|$)|\S{1,45}/gu;

const cellText = (cell: Line | Line[]) =>
  [cell]
    .flat()
    .flatMap(line => printable(String(line ?? '')).match(ONE_LINE) ?? [])
    .join('\n');

export function tableOf<Row>(rows: Row[], columns: Columns<Row>) {
  if (rows.length === 0) return 'None.';
  const table = new Table({
    head: Object.keys(columns),
    style: { head: [], border: [] },
  });
  for (const row of rows)
    table.push(Object.values(columns).map(cell => cellText(cell(row))));
  return table.toString();
}

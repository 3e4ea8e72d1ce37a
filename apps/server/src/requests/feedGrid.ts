import {
  COUNTRY_BOUNDS,
  distanceKm,
  EARTH_RADIUS_KM,
  matchesFilter,
  toRadians,
  type Day,
  type FeedQuery,
  type Filterable,
  type GeoPoint,
} from '@cotiza/domain';

export interface FeedEntry extends Filterable {
  seq: number;
  closesOn: Day;
  postedAtMs: number;
  /** The request's public view, as JSON ready to send. */
  card: Uint8Array;
}

interface Cell {
  centre: GeoPoint;
  /** Oldest first. */
  entries: FeedEntry[];
}

const CELL_DEGREES = 0.05;
const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
/** No point of a cell is farther than this from its centre. */
const CELL_REACH_KM = CELL_DEGREES * KM_PER_DEGREE * Math.SQRT1_2;
const { south, north, west, east } = COUNTRY_BOUNDS;
/** A degree of longitude is shortest at the country's northern edge. */
const KM_PER_DEGREE_EAST = KM_PER_DEGREE * Math.cos(toRadians(north + 1));

const stepsTo = (degrees: number) => Math.floor(degrees / CELL_DEGREES);
const keyOf = (row: number, column: number) => row * 10_000 + column;

/** How many of the entries are older than `seq`. */
function countBefore(entries: FeedEntry[], seq: number) {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (entries[middle]!.seq < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Open requests by map square. It only narrows the search: `matchesFilter` decides. */
export class FeedGrid {
  private readonly cells = new Map<number, Cell>();

  /** Adds, replaces or, given no entry, removes a request. A request never moves. */
  set(
    { seq, areaLat, areaLng }: Pick<FeedEntry, 'seq' | 'areaLat' | 'areaLng'>,
    entry: FeedEntry | null,
  ) {
    const [row, column] = [stepsTo(areaLat), stepsTo(areaLng)];
    const cell = this.cells.get(keyOf(row, column)) ?? {
      centre: {
        lat: (row + 0.5) * CELL_DEGREES,
        lng: (column + 0.5) * CELL_DEGREES,
      },
      entries: [],
    };
    this.cells.set(keyOf(row, column), cell);
    const place = countBefore(cell.entries, seq);
    const held = cell.entries[place]?.seq === seq ? 1 : 0;
    cell.entries.splice(place, held, ...(entry ? [entry] : []));
  }

  /** Up to `count` matches that are older than the cursor and still open today, newest first. */
  newest(query: FeedQuery, today: Day, count: number) {
    const found: FeedEntry[] = [];
    // Once `count` are found, nothing older than the oldest of them can get in.
    let floor = 0;
    for (const { centre, entries } of this.cellsAround(query)) {
      if ((entries.at(-1)?.seq ?? 0) <= floor) continue;
      if (distanceKm(query, centre) > query.radius + CELL_REACH_KM) continue;
      const before = countBefore(entries, query.cursor ?? Infinity);
      for (let index = before - 1; index >= 0; index--) {
        const entry = entries[index]!;
        if (entry.seq < floor) break;
        if (!matchesFilter(entry, query) || entry.closesOn < today) continue;
        found.splice(countBefore(found, entry.seq), 0, entry);
        if (found.length > count) found.shift();
        if (found.length === count) floor = found[0]!.seq;
      }
    }
    return found.reverse();
  }

  private cellsAround({ lat, lng, radius }: FeedQuery) {
    const [tall, wide] = [radius / KM_PER_DEGREE, radius / KM_PER_DEGREE_EAST];
    const firstRow = stepsTo(Math.max(lat - tall, south));
    const lastRow = stepsTo(Math.min(lat + tall, north));
    const firstColumn = stepsTo(Math.max(lng - wide, west));
    const lastColumn = stepsTo(Math.min(lng + wide, east));
    const around: Cell[] = [];
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const cell = this.cells.get(keyOf(row, column));
        if (cell) around.push(cell);
      }
    }
    return around;
  }
}

import {
  COUNTRY_BOUNDS,
  distanceKm,
  EARTH_RADIUS_KM,
  LIMITS,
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
  /** Each entry's `seq` and variety again, side by side in memory, which is far quicker to scan. */
  seqs: number[];
  varieties: number[];
}

/** What a request is, wherever it is. There are a few dozen. */
type Variety = Pick<Filterable, 'specialty' | 'fulfilment'>;

const CELL_DEGREES = 0.05;
const CELL_HEIGHT_KM = toRadians(CELL_DEGREES) * EARTH_RADIUS_KM;
/** Cells narrow to the north. None within reach of the country is narrower than this. */
const CELL_WIDTH_KM =
  CELL_HEIGHT_KM * Math.cos(toRadians(COUNTRY_BOUNDS.north + 1));
/** No point of a cell is farther than this from its centre. */
const CELL_REACH_KM = CELL_HEIGHT_KM * Math.SQRT1_2;

const stepsTo = (degrees: number) => Math.floor(degrees / CELL_DEGREES);
const keyOf = (row: number, column: number) => row * 10_000 + column;

/** Steps from a cell to those around it, nearest first, each with the gap between the two. */
function listNeighbours() {
  const most = Math.ceil(LIMITS.maxRadiusKm / CELL_WIDTH_KM);
  const steps = Array.from(
    { length: 2 * most + 1 },
    (_, index) => index - most,
  );
  const between = (step: number) => Math.max(Math.abs(step) - 1, 0);
  return steps
    .flatMap(up =>
      steps.map(right => ({
        step: keyOf(up, right),
        gapKm: Math.hypot(
          between(up) * CELL_HEIGHT_KM,
          between(right) * CELL_WIDTH_KM,
        ),
      })),
    )
    .sort((a, b) => a.gapKm - b.gapKm);
}
const NEIGHBOURS = listNeighbours();

/** How many of the ascending `seqs` come before `seq`. */
function countBefore(seqs: number[], seq: number) {
  let [low, high] = [0, seqs.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (seqs[middle]! < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Open requests by map square. It only narrows the search: `matchesFilter` decides. */
export class FeedGrid {
  private readonly cells = new Map<number, Cell>();
  private readonly varieties: Variety[] = [];
  private readonly varietyNumbers = new Map<string, number>();

  /** Adds, replaces or, given no entry, removes a request. A request never moves. */
  set(
    { seq, areaLat, areaLng }: Pick<FeedEntry, 'seq' | 'areaLat' | 'areaLng'>,
    entry: FeedEntry | null,
  ) {
    const { entries, seqs, varieties } = this.cellAt(
      stepsTo(areaLat),
      stepsTo(areaLng),
    );
    const place = countBefore(seqs, seq);
    const held = seqs[place] === seq ? 1 : 0;
    const added = entry ? [entry] : [];
    entries.splice(place, held, ...added);
    seqs.splice(place, held, ...added.map(() => seq));
    varieties.splice(place, held, ...added.map(one => this.varietyOf(one)));
  }

  /** Up to `count` matches that are older than the cursor and still open today, newest first. */
  newest(query: FeedQuery, today: Day, count: number) {
    const { lat, lng, radius, cursor = Infinity } = query;
    const isWanted = this.varieties.map(({ specialty, fulfilment }) =>
      matchesFilter(
        { areaLat: lat, areaLng: lng, fulfilment, specialty },
        query,
      ),
    );
    if (!isWanted.includes(true)) return [];

    const home = keyOf(stepsTo(lat), stepsTo(lng));
    const found: FeedEntry[] = [];
    // Once `count` are found, nothing older than the oldest of them can get in.
    let floor = 0;
    for (const { step, gapKm } of NEIGHBOURS) {
      if (gapKm > radius) break;
      const cell = this.cells.get(home + step);
      if (!cell || (cell.seqs.at(-1) ?? 0) <= floor) continue;
      if (distanceKm(query, cell.centre) > radius + CELL_REACH_KM) continue;
      const { entries, seqs, varieties } = cell;
      for (let at = countBefore(seqs, cursor) - 1; at >= 0; at--) {
        if (seqs[at]! < floor) break;
        if (!isWanted[varieties[at]!]) continue;
        const entry = entries[at]!;
        if (!matchesFilter(entry, query) || entry.closesOn < today) continue;
        found.splice(
          found.findLastIndex(({ seq }) => seq > entry.seq) + 1,
          0,
          entry,
        );
        if (found.length > count) found.pop();
        if (found.length === count) floor = found.at(-1)!.seq;
      }
    }
    return found;
  }

  private cellAt(row: number, column: number) {
    const cell = this.cells.get(keyOf(row, column)) ?? {
      centre: {
        lat: (row + 0.5) * CELL_DEGREES,
        lng: (column + 0.5) * CELL_DEGREES,
      },
      entries: [],
      seqs: [],
      varieties: [],
    };
    this.cells.set(keyOf(row, column), cell);
    return cell;
  }

  private varietyOf({ specialty, fulfilment }: Variety) {
    const name = [specialty, ...fulfilment.toSorted()].join();
    const number =
      this.varietyNumbers.get(name) ??
      this.varieties.push({ specialty, fulfilment }) - 1;
    this.varietyNumbers.set(name, number);
    return number;
  }
}

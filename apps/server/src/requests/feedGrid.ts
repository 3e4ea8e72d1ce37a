import {
  COUNTRY_BOUNDS,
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

/** Oldest first. What the search reads of each entry is copied side by side, which is far quicker to scan. */
interface Cell {
  entries: FeedEntry[];
  seqs: number[];
  varieties: number[];
  lats: number[];
  lngs: number[];
}

/** What a request is, wherever it is. There are a few dozen. */
type Variety = Pick<Filterable, 'specialty' | 'fulfilment'>;

const CELL_DEGREES = 0.2;
/** So that rounding never rules out a request on the very edge. */
const SLACK_KM = 0.001;
const DEGREE_KM = toRadians(1) * EARTH_RADIUS_KM;
/** A degree of longitude against one of latitude. It is no smaller anywhere within reach of the country. */
const NARROWING = Math.cos(toRadians(COUNTRY_BOUNDS.north + 1));

const stepsTo = (degrees: number) => Math.floor(degrees / CELL_DEGREES);
const keyOf = (row: number, column: number) => row * 10_000 + column;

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
    const key = keyOf(stepsTo(areaLat), stepsTo(areaLng));
    const cell = this.cells.get(key) ?? {
      entries: [],
      seqs: [],
      varieties: [],
      lats: [],
      lngs: [],
    };
    this.cells.set(key, cell);
    const place = countBefore(cell.seqs, seq);
    const held = cell.seqs[place] === seq ? 1 : 0;
    const put = <Value>(column: Value[], value: Value) =>
      entry ? column.splice(place, held, value) : column.splice(place, held);
    put(cell.entries, entry);
    put(cell.seqs, seq);
    put(cell.varieties, entry && this.varietyOf(entry));
    put(cell.lats, areaLat);
    put(cell.lngs, areaLng);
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

    const reach = (radius + SLACK_KM) / DEGREE_KM;
    const found: FeedEntry[] = [];
    // Once `count` are found, nothing older than the oldest of them can get in.
    let floor = 0;
    for (const cell of this.cellsAround(query, reach)) {
      const { entries, seqs, varieties, lats, lngs } = cell;
      for (let at = countBefore(seqs, cursor) - 1; at >= 0; at--) {
        if (seqs[at]! < floor) break;
        // On a flat map this is never more than the true distance.
        const up = lats[at]! - lat;
        const across = (lngs[at]! - lng) * NARROWING;
        if (up * up + across * across > reach * reach) continue;
        if (!isWanted[varieties[at]!]) continue;
        const entry = entries[at]!;
        if (!matchesFilter(entry, query) || entry.closesOn < today) continue;
        let place = found.length;
        for (; place > 0 && found[place - 1]!.seq < entry.seq; place--)
          found[place] = found[place - 1]!;
        found[place] = entry;
        if (found.length > count) found.pop();
        if (found.length === count) floor = found.at(-1)!.seq;
      }
    }
    return found;
  }

  /** The fullest first, since their newest requests rule out most of the others'. */
  private cellsAround({ lat, lng }: GeoPoint, reach: number) {
    const wide = reach / NARROWING;
    const cells: Cell[] = [];
    for (let row = stepsTo(lat - reach); row <= stepsTo(lat + reach); row++)
      for (
        let column = stepsTo(lng - wide);
        column <= stepsTo(lng + wide);
        column++
      ) {
        const cell = this.cells.get(keyOf(row, column));
        if (cell) cells.push(cell);
      }
    return cells.sort((a, b) => b.seqs.length - a.seqs.length);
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

import { LIMITS } from './limits';
import { toCentavos, toThousandths } from './money';

export type TypingProblem =
  | 'empty'
  | 'negative'
  | 'zero'
  | 'not_a_number'
  | 'bad_separators'
  | 'too_many_decimals'
  | 'too_large'
  | 'ambiguous';

/** `value` and `readings` are centavos for an amount and thousandths for a quantity. */
export type TypedNumber =
  | { ok: true; value: number }
  | { ok: false; problem: TypingProblem; readings?: number[] };

const CURRENCY = /^(rd\s*\$?|dop|\$)\s*|\s*(rd\s*\$?|dop|pesos?|\$)$/gi;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const DOT_BEFORE_THREE = /^[1-9]\d{0,2}\.\d{3}$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;

const refuse = (problem: TypingProblem): TypedNumber => ({
  ok: false,
  problem,
});

function tidy(text: string) {
  return text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[/⁄]/, ' $&') // Or 1½ would normalise to 11/2.
    .replace(/\d(?=[⁰¹²³⁴-⁹])/, '$&^') // Or a flyer's 450⁵⁰ would be read as 45,050.
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function scale(whole: string, decimals: string, places: number): TypedNumber {
  if (
    !/^\d*$/.test(decimals) ||
    !(/^\d*$/.test(whole) || GROUPED.test(whole))
  ) {
    return refuse('bad_separators');
  }
  if (decimals.length > places) return refuse('too_many_decimals');
  return {
    ok: true,
    value: Number(whole.replace(/\D/g, '') + decimals.padEnd(places, '0')),
  };
}

function readDecimal(text: string, places: number): TypedNumber {
  if (text === '') return refuse('empty');
  if (/^[-−–]/.test(text)) return refuse('negative');
  if (!/^[\d., ']+$/.test(text) || !/\d/.test(text))
    return refuse('not_a_number');
  if (DOT_BEFORE_THREE.test(text)) return readLoneDot(text, places);
  if (GROUPED.test(text)) return scale(text, '', places);

  const markAt = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (markAt < 0) return scale(text, '', places);
  const whole = text.slice(0, markAt);
  if (whole.includes(text.charAt(markAt))) return refuse('bad_separators');
  return scale(whole, text.slice(markAt + 1), places);
}

/** `1.500` is fifteen hundred to some people and one and a half to others. */
function readLoneDot(text: string, places: number): TypedNumber {
  const digits = Number(text.replace('.', ''));
  const endsInZero = digits % 10 === 0;
  if (places === 3 && !endsInZero) return { ok: true, value: digits };
  const asThousands = digits * 10 ** places;
  const readings = endsInZero
    ? [asThousands, asThousands / 1000]
    : [asThousands];
  return { ok: false, problem: 'ambiguous', readings };
}

function readFraction([, whole, above, below]: RegExpMatchArray): TypedNumber {
  if (Number(below) === 0) return refuse('not_a_number');
  if ((Number(above) * 1000) % Number(below) !== 0)
    return refuse('too_many_decimals');
  return {
    ok: true,
    value: Number(whole ?? 0) * 1000 + (Number(above) * 1000) / Number(below),
  };
}

function within(typed: TypedNumber, max: number): TypedNumber {
  if (!typed.ok) return typed;
  if (typed.value === 0) return refuse('zero');
  return typed.value <= max ? typed : refuse('too_large');
}

/** An amount of pesos above zero, as people type or paste it. */
export function parseAmount(text: string): TypedNumber {
  const typed = readDecimal(tidy(text).replace(CURRENCY, ''), 2);
  return within(typed, toCentavos(LIMITS.maxAmountDop));
}

/** A quantity above zero: a decimal, or a fraction such as `1 1/2`. */
export function parseQuantity(text: string): TypedNumber {
  const tidied = tidy(text);
  const fraction = tidied.match(FRACTION);
  const typed = fraction ? readFraction(fraction) : readDecimal(tidied, 3);
  return within(typed, toThousandths(LIMITS.maxQuantity));
}

export type TypedPhone =
  | { ok: true; phone: string }
  | { ok: false; problem: 'phone_invalid' | 'phone_not_dominican' };

const SEPARATORS = /[\s().\-/\u200b-\u200f\u2010-\u2015\u202a-\u202e]/g;

/** A Dominican number, however it is typed, as E.164. */
export function parsePhone(text: string): TypedPhone {
  const compact = text.normalize('NFKC').replace(SEPARATORS, '');
  const national = compact.match(/^(?:\+1?|001|1)?(8[024]9\d{7})$/)?.[1];
  if (national) return { ok: true, phone: `+1${national}` };
  const isForeign =
    /^\+?\d{10,15}$/.test(compact) && !/^\+?1?8[024]9/.test(compact);
  return {
    ok: false,
    problem: isForeign ? 'phone_not_dominican' : 'phone_invalid',
  };
}

export const formatPhone = (phone: string) =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');

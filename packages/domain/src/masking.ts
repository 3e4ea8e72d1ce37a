const MASK = '•••';
const GAP = '[\\s().\\-_/*\\u200b-\\u200f\\u2010-\\u2015\\u202a-\\u202e]{0,4}';
// The exchange stays whole, so that part numbers such as 82921-60010 are left alone.
const WRITTEN_PHONE = `\\(?8[024]9${GAP}\\d{3}${GAP}\\d{2}${GAP}\\d{2}`;
const SPELLED_PHONE = '8[ .-][024][ .-]9(?:[ .-]\\d){7}';
const PHONE = new RegExp(
  `(?<!\\d)(?:(?:\\+|00)?1${GAP})?(?:${WRITTEN_PHONE}|${SPELLED_PHONE})(?!\\d)`,
  'g',
);
const EMAIL =
  /[^\s@,;:()<>]{1,64}@[a-zà-ÿ\d-]{1,63}(?:\.[a-zà-ÿ\d-]{1,63}){0,4}\.[a-z]{2,}/gi;

/** Hides Dominican phone numbers and e-mail addresses, which would take a deal out of the app. */
export const maskContacts = (text: string) =>
  text.replace(EMAIL, MASK).replace(PHONE, MASK);

export const holdsContact = (text: string) => maskContacts(text) !== text;

const TYPED_FIELDS = new Set([
  'title',
  'description',
  'name',
  'unit',
  'make',
  'model',
  'engine',
  'brand',
  'note',
  'businessName',
  'findings',
]);

/** A copy of a request or quote with every field that a person typed masked. */
export function maskTypedFields<Value>(value: Value): Value {
  if (Array.isArray(value)) return value.map(maskTypedFields) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const masked: Record<string, unknown> = {};
  for (const [key, field] of Object.entries(value)) {
    masked[key] =
      typeof field === 'string' && TYPED_FIELDS.has(key)
        ? maskContacts(field)
        : maskTypedFields(field);
  }
  return masked as Value;
}

import * as z from 'zod';
import { COUNTRY_BOUNDS } from '../geo';
import { DEFAULTS, LIMITS } from '../limits';
import { toCentavos, toDop, toThousandths } from '../money';
import { parsePhone } from '../phones';

// PostgreSQL cannot store NUL or half a surrogate pair; the other controls have no place in typed text.
const STORABLE =
  // eslint-disable-next-line no-control-regex
  /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]*$/u;

export const textField = (max: number, min = 0) =>
  z
    .string()
    .trim()
    .min(min, { error: ({ input }) => (input === '' ? 'required' : undefined) })
    .max(max)
    .refine(text => STORABLE.test(text), 'bad_characters');

// Some platforms print UUIDs in capitals, and ids are compared as text.
export const idField = z.uuid().toLowerCase();
export const itemIdField = textField(64, 1);
export const dayField = z.iso.date();
export const instantField = z.iso.datetime();

export const dopField = (min = 0, max: number = LIMITS.maxAmountDop) =>
  z
    .number()
    .min(min)
    .max(max)
    .refine(dop => toDop(toCentavos(dop)) === dop, 'too_many_decimals');

export const quantityField = z
  .number()
  .min(LIMITS.minQuantity)
  .max(LIMITS.maxQuantity)
  .refine(
    quantity => toThousandths(quantity) / 1000 === quantity,
    'too_many_decimals',
  );

export const phoneField = z
  .string()
  .max(40)
  .transform((text, context) => {
    const typed = parsePhone(text);
    if (typed.ok) return typed.phone;
    context.addIssue({ code: 'custom', message: typed.problem });
    return z.NEVER;
  });

export const countryPointFields = {
  lat: z
    .number()
    .min(COUNTRY_BOUNDS.south, 'outside_country')
    .max(COUNTRY_BOUNDS.north, 'outside_country'),
  lng: z
    .number()
    .min(COUNTRY_BOUNDS.west, 'outside_country')
    .max(COUNTRY_BOUNDS.east, 'outside_country'),
};

export const photoUrlField = textField(200, 1);

export const setOf = <Member extends z.ZodType>(member: Member, min = 0) =>
  z
    .array(member)
    .min(min)
    .max(100)
    .overwrite(members => [...new Set(members)]);

/** A query parameter such as `delivery,pickup`. */
export const commaList = <Member extends z.ZodType<unknown, string>>(
  member: Member,
) =>
  z
    .string()
    .max(1000)
    .default('')
    .transform(text =>
      text
        .split(',')
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(member as z.ZodType<z.output<Member>, string>));

export const idParams = z.object({ id: idField });

export const pageSizeField = (max: number) =>
  z.coerce.number().int().min(1).max(max).default(DEFAULTS.pageSize);

/** A cursor is the position of the last row seen. Clients treat it as opaque. */
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .transform(digits => (digits ? Number(digits) : undefined))
    .optional(),
  limit: pageSizeField(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const okSchema = z.object({ ok: z.boolean() });

export const refusalSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z
        .array(
          z.object({ path: z.string(), code: z.string(), message: z.string() }),
        )
        .optional(),
      commissionDop: z.number().optional(),
      balanceDop: z.number().optional(),
      shortfallDop: z.number().optional(),
      attemptsLeft: z.number().optional(),
      retryAfterSeconds: z.number().optional(),
      quoteId: z.string().optional(),
      version: z.number().optional(),
    }),
  })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.infer<typeof refusalSchema>['error'];

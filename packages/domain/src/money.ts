/** Whole hundredths of a peso. All arithmetic on money is done in these. */
export type Centavos = number;
/** Whole thousandths of a unit. All arithmetic on quantities is done in these. */
export type Thousandths = number;

// The API's numbers have at most two or three decimals, so these roundings only undo binary noise.
export const toCentavos = (dop: number | null | undefined): Centavos =>
  Math.round((dop ?? 0) * 100);
export const toDop = (centavos: Centavos) => centavos / 100;
export const toThousandths = (quantity: number): Thousandths =>
  Math.round(quantity * 1000);

export const sumOf = (amounts: readonly number[]) =>
  amounts.reduce((sum, amount) => sum + amount, 0);

/** For amounts that are not negative. BigInt, because price times quantity passes 2^53. */
export const divideHalfUp = (dividend: bigint, divisor: bigint) =>
  Number((dividend * 2n + divisor) / (divisor * 2n));

const groupDigits = (whole: number) =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** `12,345.50`, whatever the phone's locale. */
export function formatAmount(centavos: Centavos) {
  const size = Math.abs(centavos);
  return `${groupDigits(Math.floor(size / 100))}.${String(size % 100).padStart(2, '0')}`;
}

export const formatCentavos = (centavos: Centavos) =>
  `${centavos < 0 ? '−' : ''}RD$${formatAmount(centavos)}`;

export const formatDop = (dop: number) => formatCentavos(toCentavos(dop));

export function formatQuantity(quantity: number) {
  const thousandths = toThousandths(quantity);
  const decimals = String(thousandths % 1000)
    .padStart(3, '0')
    .replace(/0+$/, '');
  return (
    groupDigits(Math.floor(thousandths / 1000)) + (decimals && `.${decimals}`)
  );
}

import fc from 'fast-check';

/** Checks a property on the same inputs at every run. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 809, numRuns: 500 });

export const centavos = fc.oneof(
  fc.integer({ min: 1, max: 500_000 }),
  fc.integer({ min: 1, max: 5_000_000_000 }),
);

export const thousandths = fc.oneof(
  fc.integer({ min: 1, max: 50_000 }),
  fc.integer({ min: 1, max: 1_000_000_000 }),
);

/** Rounds half-up by reading the digits, which shares no arithmetic with the code under test. */
export function dropDigits(exact, count) {
  const digits = String(exact).padStart(count + 1, '0');
  return Number(digits.slice(0, -count)) + (digits.at(-count) >= '5' ? 1 : 0);
}

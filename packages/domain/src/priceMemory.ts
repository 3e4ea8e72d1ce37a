import { POLICY } from './limits';
import { maskContacts } from './masking';
import type { Centavos } from './money';
import type { Vehicle } from './schemas/request';
import { foldText } from './text';

// A space between digits stays: `1 1/2` is not `11/2`.
const squeeze = (text: string) =>
  foldText(maskContacts(text)).replace(/(?<!\d) | (?!\d)/g, '');

// Not the singular, but the same for both: funda(s), quintal(es), paquete(s), galón and galones.
// Two letters always stay, so that `mes` is not `m`.
const unitStem = (unit: string) =>
  foldText(maskContacts(unit))
    .replace(/\./g, '')
    .replace(/(?<=[a-z]{2})[es]+\b/g, '')
    .replace(/ /g, '');

/** Two items share a remembered price when their keys are equal. */
export function priceKey(
  item: { name: string; unit: string },
  vehicle: Vehicle | null,
) {
  const fits = vehicle
    ? [
        squeeze(vehicle.make),
        squeeze(vehicle.model),
        vehicle.year,
        squeeze(vehicle.engine ?? ''),
      ]
    : [];
  return JSON.stringify([squeeze(item.name), unitStem(item.unit), ...fits]);
}

/** Far enough from the remembered price to look like a slipped zero. */
export const looksSlipped = (price: Centavos, remembered: Centavos) =>
  price >= remembered * POLICY.suspiciousPriceFactor ||
  price * POLICY.suspiciousPriceFactor <= remembered;

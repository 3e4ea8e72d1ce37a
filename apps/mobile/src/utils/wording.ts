import {
  distanceToRequest,
  formatQuantity,
  type GeoPoint,
  type ListItem,
  type PostedRequest,
  type Vehicle,
} from '@cotiza/domain';
import { t } from 'i18next';

/** Joins the facts that are there with middle dots. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** Options for a text that has a `_service` form, since a painter does not repair. */
export const wordedFor = ({ kind }: PostedRequest) => ({
  context: kind === 'service' ? kind : undefined,
});

export const writeVehicle = ({ make, model, year }: Vehicle) =>
  `${make} ${model} ${year}`;

export const writeQuantity = ({
  quantity,
  unit,
}: Pick<ListItem, 'quantity' | 'unit'>) =>
  `${formatQuantity(quantity)} ${unit}`;

export const writeDistance = (from: GeoPoint, request: PostedRequest) =>
  `${distanceToRequest(from, request).toFixed(1)} km`;

const MOST_NAMED = 4;

export function writeNames(items: readonly ListItem[]) {
  const names = items
    .slice(0, MOST_NAMED)
    .map(item => item.name)
    .join(', ');
  return items.length > MOST_NAMED
    ? `${names} ${t('send.andMore', { count: items.length - MOST_NAMED })}`
    : names;
}

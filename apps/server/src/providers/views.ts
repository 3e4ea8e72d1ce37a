import {
  BADGES,
  nearestPlace,
  toDop,
  type ProviderProfile,
} from '@cotiza/domain';
import type { ProviderRow } from './tables';

export const reputationView = (provider: ProviderRow) => ({
  businessName: provider.businessName,
  ratingAvg:
    provider.ratingCount &&
    Math.round((provider.starsTotal * 100) / provider.ratingCount) / 100,
  ratingCount: provider.ratingCount,
  badges: BADGES.filter(
    badge =>
      provider.badgeRulings[badge] ?? provider.earnedBadges.includes(badge),
  ),
});

export const providerContactView = ({ phone, lat, lng }: ProviderRow) =>
  phone ? { phone, lat, lng } : {};

export const profileView = (provider: ProviderRow): ProviderProfile => ({
  ...reputationView(provider),
  id: provider.id,
  authUid: provider.id,
  category: provider.category,
  specialties: provider.specialties,
  lat: provider.lat,
  lng: provider.lng,
  areaLabel: nearestPlace(provider).name,
  phone: provider.phone ?? '',
  phoneVerified: true,
  referralCode: provider.referralCode,
  referredBy: provider.referredBy,
  balanceDop: toDop(provider.balance),
  pushToken: null,
  freeSendRequestId: provider.freeSendRequestId,
  notifyNewRequests: provider.notifyNewRequests,
  notifyRadiusKm: provider.notifyRadiusKm,
  createdAt: provider.createdAt.toISOString(),
  deletionRequestedAt: provider.deletionRequestedAt?.toISOString() ?? null,
});

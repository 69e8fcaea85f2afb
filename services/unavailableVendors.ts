import type { BannerAds, Billing, RewardAds } from './types';

// No billing or ad vendor has been chosen. A vendor's adapter replaces its object in createProductionServices.

export const unavailableBilling: Billing = {
  getOffer: async () => null,
  purchase: async () => ({ type: 'unavailable' }),
  restore: async () => ({ type: 'unavailable' }),
};

export const unavailableRewardAds: RewardAds = {
  isAvailable: false,
  load: async () => false,
  show: async () => ({ type: 'failed' }),
};

export const unavailableBannerAds: BannerAds = { Banner: () => null };

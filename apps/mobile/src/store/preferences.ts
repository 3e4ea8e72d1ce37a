import { DEFAULTS, type FeedFilter, type GeoPoint } from '@cotiza/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n';

export type FeedChoices = Omit<FeedFilter, keyof GeoPoint>;

export interface FeedPlace extends GeoPoint {
  name: string;
  /** True while the place follows the phone's location; false for one picked from the list. */
  followsPhone: boolean;
}

interface Preferences {
  place: FeedPlace | null;
  /** Null until the user or their sign-up has set any. */
  filters: FeedChoices | null;
  language: Language;
  bannersAllowed: boolean;
}

export const NO_FILTERS: FeedChoices = {
  radius: DEFAULTS.radiusKm,
  fulfilment: [],
  specialty: [],
};

const initialState: Preferences = {
  place: null,
  filters: null,
  language: 'es',
  bannersAllowed: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

import { isInCountry, nearestPlace, type Place } from '@cotiza/domain';
import { useCallback, useState } from 'react';
import { locateDevice } from '../services/location';
import { usePhoneDispatch, usePhoneState } from '../store';
import { preferencesChanged } from '../store/preferences';

export const useFeedPlace = () =>
  usePhoneState(state => state.preferences.place);

// About 100 m: fine enough for distances, and a phone that lies still does not refetch the feed.
const round = (degrees: number) => Math.round(degrees * 1000) / 1000;

/** Asks the phone where it is. `locate` gives null, and `state` says why, if that is of no use. */
export function useLocating() {
  const [state, setState] = useState<
    'idle' | 'locating' | 'unknown' | 'abroad'
  >('idle');
  const locate = useCallback(async ({ quietly = false } = {}) => {
    setState('locating');
    const point = await locateDevice(quietly);
    if (!point || !isInCountry(point)) {
      setState(point ? 'abroad' : 'unknown');
      return null;
    }
    setState('idle');
    return {
      ...nearestPlace(point),
      lat: round(point.lat),
      lng: round(point.lng),
    };
  }, []);
  return { state, locate };
}

export function useChoosePlace() {
  const dispatch = usePhoneDispatch();
  return useCallback(
    ({ name, lat, lng }: Place, followsPhone: boolean) =>
      void dispatch(
        preferencesChanged({ place: { name, lat, lng, followsPhone } }),
      ),
    [dispatch],
  );
}

import {
  DEFAULTS,
  later,
  MINUTE_MS,
  type CommissionTerms,
} from '@cotiza/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { requestsApi } from '../services/api/requestsApi';
import { keys } from '../services/queryCache';

async function fetchSettings() {
  const settings = await requestsApi.settings();
  return { ...settings, clockOffsetMs: Date.parse(settings.now) - Date.now() };
}

export const useSettings = () =>
  useQuery({ queryKey: keys.settings, queryFn: fetchSettings }).data;

export const useCommissionTerms = (): CommissionTerms =>
  useSettings() ?? DEFAULTS;

/** The server's time, to the minute: a cheap phone's own clock may be days out. */
export function useNow() {
  const offsetMs = useSettings()?.clockOffsetMs ?? 0;
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => later(phoneTime, offsetMs), [phoneTime, offsetMs]);
}

import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { startTranslations } from '../i18n';
import { watchConnectivity } from '../services/connectivity';
import { keepPhotosNamedIn } from '../services/photoFile';
import {
  dropAllCopies,
  dropOldCopies,
  keys,
  preloadCopy,
} from '../services/queryCache';
import { tokenVault } from '../services/tokenVault';
import { openStore } from '../store';
import { FONTS } from '../theme/fonts';

const TIDY_AFTER_MS = 30_000;

/** All of it is on the phone: starting never waits for the network. */
async function startUp() {
  // An unreadable token only means signing in again, and a missing font leaves the system's.
  const [store, token] = await Promise.all([
    openStore(),
    tokenVault.read().catch(() => null),
    Promise.allSettled([
      loadAsync(FONTS),
      preloadCopy(keys.feed),
      preloadCopy(keys.settings),
    ]),
  ]);
  await startTranslations(store.getState().preferences.language);
  watchConnectivity();
  return { store, token };
}

export function useStartUp() {
  const [started, setStarted] = useState<Awaited<
    ReturnType<typeof startUp>
  > | null>(null);
  useEffect(() => void startUp().then(setStarted), []);
  useEffect(() => {
    if (!started) return;
    const tidy = setTimeout(() => {
      keepPhotosNamedIn(started.store.getState().notes);
      // Android cannot read back an entry of over 2 MB.
      void dropOldCopies().catch(dropAllCopies);
    }, TIDY_AFTER_MS);
    return () => clearTimeout(tidy);
  }, [started]);
  return started;
}

import { setTimeout as pause } from 'node:timers/promises';
import { forgetOldCodes } from '../auth/codes';
import { endIdleSessions } from '../auth/sessions';
import { expireOverdueExtras } from '../extras/extras';
import { forgetOldKeys } from '../http/idempotency';
import { forgetOldCounts } from '../http/rateLimits';
import { dropUnusedPhotos } from '../photos/photos';
import { withdrawOffersOfLeavers } from '../providers/deletion';
import { purgeDeletedAccounts } from '../providers/purge';
import { confirmOverdueJobs } from '../quotes/completion';
import { expireOverdueQuotes } from '../quotes/expiry';
import { refreshFeed } from '../requests/feed';
import { closeOverdueRequests } from '../requests/requests';
import type { Services } from '../services';
import { askAboutPendingTopUps } from '../wallet/topUps';
import { eachOf } from './eachDue';

const DATABASE_JOBS = [
  refreshFeed,
  expireOverdueQuotes,
  closeOverdueRequests,
  expireOverdueExtras,
  confirmOverdueJobs,
  withdrawOffersOfLeavers,
  purgeDeletedAccounts,
  endIdleSessions,
  forgetOldCodes,
  forgetOldKeys,
  forgetOldCounts,
  dropUnusedPhotos,
];

const PAUSE_MS = 30_000;

const runDatabaseJobs = (services: Services) =>
  eachOf(DATABASE_JOBS, job => job(services));

/** Each lane keeps its own pace, so that a slow gateway holds up no expiry. */
const LANES = [runDatabaseJobs, askAboutPendingTopUps];

export const runDueJobs = (services: Services) =>
  eachOf(LANES, lane => lane(services));

/** Runs the jobs now and after every pause. The function that it returns stops them and waits. */
export function keepRunningJobs(
  services: Services,
  onError: (error: unknown) => void,
) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = LANES.map(async lane => {
    while (!signal.aborted) {
      await lane(services).catch(onError);
      await pause(PAUSE_MS, null, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}

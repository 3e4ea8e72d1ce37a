import { forgetOldCodes } from '../auth/codes';
import { endIdleSessions } from '../auth/sessions';
import { expireOverdueExtras } from '../extras/extras';
import { forgetOldKeys } from '../http/idempotency';
import { dropUnusedPhotos } from '../photos/photos';
import { withdrawOffersOfLeavers } from '../providers/deletion';
import { purgeDeletedAccounts } from '../providers/purge';
import { confirmOverdueJobs } from '../quotes/completion';
import { expireOverdueQuotes } from '../quotes/expiry';
import { closeOverdueRequests } from '../requests/requests';
import type { Services } from '../services';
import { askAboutPendingTopUps } from '../wallet/topUps';
import { eachOf } from './eachDue';

const JOBS = [
  expireOverdueQuotes,
  closeOverdueRequests,
  expireOverdueExtras,
  confirmOverdueJobs,
  withdrawOffersOfLeavers,
  purgeDeletedAccounts,
  endIdleSessions,
  forgetOldCodes,
  forgetOldKeys,
  dropUnusedPhotos,
  askAboutPendingTopUps,
];

const PAUSE_MS = 30_000;

export const runDueJobs = (services: Services) =>
  eachOf(JOBS, job => job(services));

/** Runs the jobs now and after every pause. The function that it returns stops them and waits. */
export function keepRunningJobs(
  services: Services,
  onError: (error: unknown) => void,
) {
  let timer: NodeJS.Timeout | undefined;
  let running = run();
  async function run() {
    await runDueJobs(services).catch(onError);
    timer = setTimeout(() => void (running = run()), PAUSE_MS);
  }
  return async () => {
    await running;
    clearTimeout(timer);
  };
}

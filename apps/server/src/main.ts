import { EventEmitter } from 'node:events';
import { StartupError, type Config } from './config';
import { openDatabase, type Database } from './db/database';
import { demoRoutes } from './demo/routes';
import { topUpSamples } from './demo/samples/topUp';
import { createStandIns } from './demo/standIns';
import { connectGateways } from './gateways/http';
import { buildApp } from './http/app';
import { keepRunningJobs } from './jobs/jobs';
import { relayAnnouncements } from './realtime/relay';
import { FeedIndex } from './requests/feedIndex';
import type { Services } from './services';
import { claimDatabase } from './settings/settings';

type Print = (line: string) => void;

async function chooseGateways(config: Config, db: Database, print: Print) {
  if (config.APP_MODE === 'production')
    return { ...connectGateways(config), standIns: null };
  const standIns = await createStandIns(db, print);
  return { ...standIns, standIns };
}

/** Opens the database, chooses the gateways and listens. */
export async function startServer(config: Config, print: Print) {
  const opened: (() => PromiseLike<unknown>)[] = [];
  async function stop() {
    for (const close of opened.splice(0).reverse()) await close();
  }

  try {
    const database = await openDatabase(config);
    opened.push(() => database.close());
    const { db, pool } = database;
    await claimDatabase(db, config.APP_MODE);

    const { clock, sms, payments, standIns } = await chooseGateways(
      config,
      db,
      print,
    );
    const services: Services = {
      config,
      db,
      clock,
      sms,
      payments,
      announcer: new EventEmitter(),
      feed: new FeedIndex(db),
    };
    const { app, api, io } = await buildApp(services);
    opened.push(() => app.close());
    if (standIns) {
      demoRoutes(app, api, standIns);
      await topUpSamples(services);
    }
    if (pool)
      await relayAnnouncements(io, pool, services.announcer, err =>
        app.log.warn({ err }, 'the other servers could not be reached'),
      );

    await app.ready();
    const url = await app
      .listen({ port: config.PORT, host: config.HOST })
      .catch((cause: Error) => {
        throw new StartupError(`Check PORT and HOST: ${cause.message}`);
      });
    const stopJobs = keepRunningJobs(services, err =>
      app.log.error({ err }, 'a job failed'),
    );
    // Together, so that no new call is taken while a job finishes.
    opened.push(() => Promise.all([app.close(), stopJobs()]));
    return { url, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

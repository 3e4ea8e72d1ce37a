import { EventEmitter } from 'node:events';
import { StartupError, type Config } from './config';
import { openDatabase } from './db/database';
import { demoRoutes } from './demo/routes';
import { createStandIns } from './demo/standIns';
import { buildApp } from './http/app';
import { keepRunningJobs } from './jobs/jobs';
import type { Services } from './services';
import { claimDatabase } from './settings/settings';

/** Opens the database, chooses the gateways and listens. */
export async function startServer(
  config: Config,
  print: (line: string) => void,
) {
  if (config.APP_MODE === 'production')
    throw new StartupError(
      'Production needs real gateways, and none is configured.',
    );
  const database = await openDatabase(config);
  const { db } = database;
  await claimDatabase(db, config.APP_MODE);

  const standIns = await createStandIns(db, print);
  const { clock, sms, payments } = standIns;
  const services: Services = {
    config,
    db,
    clock,
    sms,
    payments,
    announcer: new EventEmitter(),
  };
  const { app, api } = await buildApp(services);
  demoRoutes(app, api, standIns);

  const url = await app.listen({ port: config.PORT, host: config.HOST });
  const stopJobs = keepRunningJobs(services, err =>
    app.log.error({ err }, 'a job failed'),
  );

  async function stop() {
    await app.close();
    await stopJobs();
    await database.close();
  }
  return { url, services, stop };
}

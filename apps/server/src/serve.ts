import { readConfig, StartupError } from './config';
import { startServer } from './main';

/** Within the 30 seconds that most supervisors allow before they kill. */
const DRAIN_MS = 25_000;

function exitWith(reason: unknown): never {
  console.error(reason instanceof StartupError ? reason.message : reason);
  process.exit(1);
}

try {
  const config = readConfig(process.env);
  const { url, stop } = await startServer(config, console.log);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => {
      setTimeout(exitWith, DRAIN_MS, 'Stopped with work unfinished.');
      stopping ??= stop().then(() => process.exit(0), exitWith);
    });

  // In production the log has the address, and every line is JSON.
  if (config.APP_MODE === 'demo') {
    console.log(
      'Cotiza is running as a demo: no SMS is sent and no card is charged.',
    );
    if (config.APP_DIR) console.log(`  App       ${url}/app/`);
    console.log(`  Customer  ${url}/demo/customer`);
    console.log(`  API       ${url} (described at /openapi.json)`);
  }
} catch (error) {
  exitWith(error);
}

import { readConfig, StartupError } from './config';
import { startServer } from './main';

try {
  const config = readConfig(process.env);
  const { url, stop } = await startServer(config, console.log);
  console.log(
    `Cotiza is running${config.APP_MODE === 'demo' ? ' as a demo: no SMS is sent and no card is charged' : ''}.`,
  );
  if (config.APP_DIR) console.log(`  App       ${url}/app/`);
  if (config.APP_MODE === 'demo')
    console.log(`  Customer  ${url}/demo/customer`);
  console.log(`  API       ${url} (described at /openapi.json)`);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stop()));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

import { buildWebApp, install, runServer, webBuild } from './lib/steps.mjs';

install();
buildWebApp();
runServer({ APP_DIR: webBuild });

import { install, runServer } from './lib/steps.mjs';

install();
runServer();

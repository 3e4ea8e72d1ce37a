// Makes the release bundles for iOS and Android, which catches imports that only the web accepts.
import { exportApp, install, lacksHermesCompiler } from './lib/steps.mjs';

install();
exportApp(['ios', 'android'], 'dist/phones', {
  flags: lacksHermesCompiler ? ['--no-bytecode'] : [],
});

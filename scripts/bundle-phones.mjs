// Makes the release bundles for iOS and Android, which catches imports that only the web accepts.
import { exportApp, install } from './lib/steps.mjs';

install();
// Hermes's compiler has no build for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
exportApp(['ios', 'android'], 'dist/phones', {
  flags: lacksCompiler ? ['--no-bytecode'] : [],
});

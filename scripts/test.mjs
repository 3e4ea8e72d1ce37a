import { installChromium } from './lib/chromium.mjs';
import { appFolder, buildWebApp, install, run } from './lib/steps.mjs';

install();

console.log('\nRules and server');
run('npx', ['vitest', 'run']);

console.log('\nThe app under the iOS and Android presets');
run('npx', ['jest'], { cwd: appFolder });

console.log('\nThe app in a browser');
installChromium();
buildWebApp();
run('npx', ['playwright', 'test']);

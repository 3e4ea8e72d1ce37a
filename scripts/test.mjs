import { install, run } from './lib/steps.mjs';

install();

console.log('\nRules and server');
run('npx', ['vitest', 'run']);

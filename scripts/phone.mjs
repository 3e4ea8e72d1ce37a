// The server and Expo's dev server, for a phone on the same network. Arguments go to `expo start`.
import { join } from 'node:path';
import { appFolder, handOver, install, root, runServer } from './lib/steps.mjs';

install();

console.log(
  'While this runs, anyone on your network can use the demo server and read its sign-in codes.',
);
const children = [
  runServer({ HOST: '0.0.0.0' }),
  handOver(
    process.execPath,
    [
      join(root, 'node_modules/expo/bin/cli'),
      'start',
      ...process.argv.slice(2),
    ],
    {
      cwd: appFolder,
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: process.env.PORT ?? '3000',
      },
    },
  ),
];
// Either one ending ends this script, and so the other.
process.on('exit', () => children.forEach(child => child.kill()));

// Draws the app's icons into assets/: a price tag with a tick. Run with `npm run icons -w apps/mobile`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../src/theme/colors.ts';

// The hole and the tick are cut out, so that the shape alone serves as Android's themed icon.
const tag = scale => `
  <g transform="translate(50 50) scale(${scale})">
    <mask id="cuts" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <path d="M-24-24H0L28 4 4 28-24 0Z" fill="white" stroke="white" stroke-width="9" stroke-linejoin="round"/>
      <circle cx="-16" cy="-16" r="4.2"/>
      <path d="M-7 4 0 11 14-3" fill="none" stroke="black" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${colors.onColor}" mask="url(#cuts)"/>
  </g>`;

const ground = radius => `
  <linearGradient id="red" x2="0" y2="1">
    <stop stop-color="${colors.brand}"/><stop offset="1" stop-color="${colors.redDeep}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#red)"/>`;

const draw = (size, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`,
    ),
  );
const asset = name =>
  fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));

// The App Store refuses an icon with transparency, and Android may crop all but a centre circle of 61%.
await draw(1024, ground(0) + tag(1))
  .removeAlpha()
  .toFile(asset('icon'));
await draw(1024, tag(0.76)).toFile(asset('mark'));
await draw(48, ground(22) + tag(1.15)).toFile(asset('favicon'));

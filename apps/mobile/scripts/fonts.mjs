// Cuts the fonts in assets/fonts down to what the app draws. Run `npm run fonts -w apps/mobile`
// after using a new icon: the type check refuses its name until then.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const appFolder = fileURLToPath(new URL('..', import.meta.url));
const ICONS = '@react-native-vector-icons/material-design-icons';
const WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

// Latin letters and accents, punctuation, currencies, fractions, arrows and signs. The phone's own font draws the rest.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x300, 0x327],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2150, 0x215f],
  [0x2190, 0x2193],
  [0x2212, 0x2265],
];

async function cut(source, name, codePoints) {
  const font = await subsetFont(
    readFileSync(require.resolve(source)),
    String.fromCodePoint(...codePoints),
    {
      targetFormat: 'sfnt',
      // The copyright and the licence.
      preserveNameIds: [0, 13, 14],
      // Kerning, accents and tabular figures.
      keepFeatures: ['kern', 'mark', 'ccmp', 'tnum'],
    },
  );
  writeFileSync(join(appFolder, `assets/fonts/${name}.ttf`), font);
}

function iconsNamedInSource() {
  const source = join(appFolder, 'src');
  const quoted = readdirSync(source, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(file =>
      readFileSync(join(source, file), 'utf8').match(
        /(?<=['"])[a-z][a-z\d-]*(?=['"])/g,
      ),
    );
  const icons = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
  return Object.fromEntries(
    Object.entries(icons).filter(([name]) => quoted.includes(name)),
  );
}

const letters = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index),
);
for (const weight of WEIGHTS) {
  const name = `Inter_${weight}`;
  await cut(`@expo-google-fonts/inter/${weight}/${name}.ttf`, name, letters);
}

const glyphs = iconsNamedInSource();
await cut(
  `${ICONS}/fonts/MaterialDesignIcons.ttf`,
  'MaterialDesignIcons',
  Object.values(glyphs),
);
writeFileSync(
  join(appFolder, 'src/assets/glyphs.generated.json'),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);

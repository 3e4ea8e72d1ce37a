// Builds what the package ships. npm runs this as `prepare`, the only step that an install from git gets.
import {
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildWebApp, install, root } from './lib/steps.mjs';

const OUT = join(root, 'apps/server/dist/bin');

/** The bundle is a copy of these packages, so it carries their licences. */
function licencesOf(inputs) {
  const folders = new Set(
    inputs.flatMap(
      path => path.match(/.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
    ),
  );
  return [...folders].sort().map(folder => {
    const read = file => readFileSync(join(root, folder, file), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = readdirSync(join(root, folder))
      .filter(file => /^(licen[cs]e|notice)/i.test(file))
      .map(read);
    return [`# ${name} ${version} (${license})`, ...texts].join('\n\n');
  });
}

/** A clone compiles the stand-in customer's page on demand. The package has no compiler, so it gets the result. */
const compiledPage = {
  name: 'compiled-page',
  setup: ({ onLoad }) =>
    onLoad({ filter: /demo.pageBundle\.ts$/ }, async ({ path }) => {
      const { tsImport } = await import('tsx/esm/api');
      const { bundlePage } = await tsImport(
        pathToFileURL(path).href,
        import.meta.url,
      );
      const files = JSON.stringify(await bundlePage());
      return { contents: `export const bundlePage = async () => (${files});` };
    }),
};

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json')));
  rmSync(OUT, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/cotiza.ts'],
    // As deep as src/db/, which finds the migrations from where it runs.
    outdir: OUT,
    bundle: true,
    splitting: true,
    keepNames: true,
    platform: 'node',
    format: 'esm',
    // The root's dependencies are those with native code or WebAssembly, which cannot be bundled.
    external: Object.keys(dependencies),
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    plugins: [compiledPage],
    metafile: true,
  });
  writeFileSync(
    join(OUT, 'LICENSES.txt'),
    licencesOf(Object.keys(metafile.inputs)).join('\n\n'),
  );
}

const { npm_command, npm_config_local_prefix } = process.env;
const isInstallInClone =
  !['pack', 'publish'].includes(npm_command) &&
  realpathSync(npm_config_local_prefix) === realpathSync(root);

if (!isInstallInClone) {
  install();
  buildWebApp();
  await bundleServer();
}

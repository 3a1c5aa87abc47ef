import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';
import manifest from '../package.json';
import {compressWebFiles} from './compress';
import {run} from './run';

const NOT_SOURCE =
  /^(node_modules|dist|generated|android|ios|\..*|.*\.(tsbuildinfo|test\.tsx?))$/;

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter(name => !NOT_SOURCE.test(name))
    .flatMap(name => filesIn(join(path, name)));
}

async function buildIfStale(
  output: string,
  sources: string[],
  make: () => unknown,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...sources, 'package-lock.json'].flatMap(filesIn)) {
    hash.update(file).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  const digest = hash.update(JSON.stringify(settings)).digest('hex');
  const stamp = join('.cache', output.replaceAll('/', '-'));
  const built = existsSync(output) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === digest) return;
  await make();
  mkdirSync('.cache', {recursive: true});
  writeFileSync(stamp, digest);
}

await buildIfStale(
  'app/dist/web',
  ['app', 'app/.env', 'core', 'scripts'],
  () => {
    run('node scripts/generate.mjs', 'app');
    run('expo export --platform web --output-dir dist/web', 'app');
    compressWebFiles('app/dist/web');
  },
);

await buildIfStale(
  'cli/dist/guiche.js',
  ['cli', 'core', 'kit', 'server', 'platform', 'scripts'],
  () =>
    build({
      entryPoints: {guiche: 'cli/src/main.ts'},
      outdir: 'cli/dist',
      bundle: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      // These carry native code or data files, so the package installs them.
      external: Object.keys(manifest.dependencies),
      // Bundled CommonJS libraries still require Node's own modules.
      banner: {
        js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
      },
    }),
);

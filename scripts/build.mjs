// Builds the targets named on the command line (server and web by default), unless they are current.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { announce, filesIn, ROOT, run, whenStale } from './steps.mjs';

const APP_SOURCES = [
  'core/src',
  'package-lock.json',
  ...readdirSync(join(ROOT, 'mobile'))
    .filter((name) => /^(app|src|assets|public)$|\.config\.|\.css$/.test(name))
    .map((name) => `mobile/${name}`),
];
const APP_SETTINGS = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const workers = filesIn(join(ROOT, 'server/src')).filter((file) => file.endsWith('.worker.ts'));
  await build({
    entryPoints: [join(ROOT, 'server/src/cli/kvadrat.ts'), ...workers].map((file) => ({
      in: file,
      out: basename(file, '.ts'),
    })),
    outdir: join(ROOT, 'dist/server'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}

function exportApp(flags) {
  run(`npx expo export ${flags}`, {
    cwd: 'mobile',
    stdout: 2,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

function exportWeb() {
  announce('Building the web app (up to two minutes the first time)');
  rmSync(join(ROOT, 'dist/web'), { recursive: true, force: true });
  exportApp('--platform web --output-dir ../dist/web');
  for (const file of filesIn(join(ROOT, 'dist/web')).filter((name) =>
    /\.(js|css|ttf)$/.test(name),
  )) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

function exportPhones() {
  announce('Building the iOS and Android bundles');
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  exportApp(`--platform ios --platform android --output-dir ../dist/phones ${bytecode}`);
}

const TARGETS = {
  server: () => whenStale('dist/server', ['core/src', 'server/src', 'package.json'], bundleServer),
  web: () => whenStale('dist/web', APP_SOURCES, exportWeb, APP_SETTINGS),
  phones: () => whenStale('dist/phones', APP_SOURCES, exportPhones, APP_SETTINGS),
};

const asked = process.argv.slice(2);
for (const target of asked.length > 0 ? asked : ['server', 'web']) await TARGETS[target]();

import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Progress goes to stderr, so that a command's own output can be piped. */
export function announce(step) {
  console.error(`\n▸ ${step}`);
}

/** Runs a command line from the root, and ends this process if it fails. */
export function run(command, { cwd = '.', env = {}, stdout = 'inherit' } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    cwd: join(ROOT, cwd),
    stdio: ['inherit', stdout, 'inherit'],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function filesIn(path) {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Calls `make` unless `output` was already made from exactly these inputs. */
export async function whenStale(output, inputs, make, salt = '') {
  const hash = createHash('sha256').update(salt);
  for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input)))) {
    if (!/\.test\.tsx?$/.test(file))
      hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, output, '.fingerprint');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  await make();
  mkdirSync(join(ROOT, output), { recursive: true });
  writeFileSync(stamp, fingerprint);
}

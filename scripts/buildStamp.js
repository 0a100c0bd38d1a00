import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const STAMP = 'dist/.sources';

export const filesIn = (folder, recursive = true) =>
  readdirSync(folder, { recursive })
    .map(name => join(folder, name))
    .filter(path => statSync(path).isFile())
    .sort();

function hashOfSources() {
  const folders = [
    'core/src',
    'server/src',
    'app/src',
    'app/web',
    'app/assets',
    'scripts',
  ];
  const hash = createHash('sha256');
  for (const path of [
    'package-lock.json',
    ...filesIn('app', false),
    ...folders.flatMap(folder => filesIn(folder)),
  ]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

export const isBuilt = () =>
  existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hashOfSources();

/** Records the sources as they were before the build, so that an edit made during it is built next time. */
export async function stamped(build) {
  const sources = hashOfSources();
  rmSync(STAMP, { force: true });
  await build();
  writeFileSync(STAMP, sources);
}

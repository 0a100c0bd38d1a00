import { readFile } from 'node:fs/promises';
import { build } from 'rolldown';
import { filesIn } from './buildStamp.js';

/** Core is bundled in. Every other package is a dependency of the one that ships. */
export async function buildServer(dir) {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  await build({
    input: [
      'server/src/main.ts',
      ...filesIn('server/src').filter(path => /worker\.ts$/i.test(path)),
    ],
    platform: 'node',
    tsconfig: 'server/tsconfig.json',
    external: id =>
      Object.keys(dependencies).some(name => `${id}/`.startsWith(`${name}/`)),
    output: { dir, cleanDir: true, keepNames: true },
  });
}

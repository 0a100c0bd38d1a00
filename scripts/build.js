import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build as rolldown } from 'rolldown';
import { build as vite } from 'vite';
import { filesIn, stamped } from './buildStamp.js';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

/** Core is bundled in. Every other package is a dependency of the one that ships. */
const buildServer = () =>
  rolldown({
    input: [
      'server/src/main.ts',
      ...filesIn('server/src').filter(path => /worker\.ts$/i.test(path)),
    ],
    platform: 'node',
    tsconfig: 'server/tsconfig.json',
    external: id =>
      Object.keys(dependencies).some(name => `${id}/`.startsWith(`${name}/`)),
    output: { dir: 'dist/server', cleanDir: true, keepNames: true },
  });

async function precompress(path) {
  const bytes = await readFile(path);
  // The highest quality is many times slower, which the first `npm start` would wait for.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params }),
  );
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

async function buildWebApp() {
  // Otherwise a caller's NODE_ENV=test would put React's development build into the package.
  process.env.NODE_ENV = 'production';
  await vite({ configFile: 'app/vite.config.mts', logLevel: 'warn' });
  const compressible = filesIn('dist/web').filter(path =>
    /\.(js|css|html|svg|wasm|ttf)$/.test(path),
  );
  await Promise.all(compressible.map(precompress));
}

console.error('Building Vanbook.');
await stamped(async () => {
  await buildServer();
  await buildWebApp();
});

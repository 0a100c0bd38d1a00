import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build as vite } from 'vite';
import { buildServer } from './buildServer.js';
import { filesIn, stamped } from './buildStamp.js';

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
  await buildServer('dist/server');
  await buildWebApp();
});

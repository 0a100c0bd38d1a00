// Builds both platforms' release bundles into app/build/, as Gradle and Xcode would. It needs neither.
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { APP, hermesc, reactNative, ROOT } from './tools.js';

const NOT_FOR_PHONES =
  /^(bench|dev|test|server|app\/web)\/|^(app|core)\/src\/.*\.(test|web)\.tsx?$/;

function bundle(platform) {
  const folder = join(APP, 'build', platform);
  const script = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  );
  const sources = sourcesOf(`${script}.map`);
  const strays = sources.filter(path => NOT_FOR_PHONES.test(path));
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} bundle must not hold:\n${strays.join('\n')}`,
    );
  }

  hermesc('-w', '-O', '-emit-binary', '-out', bytecode, script);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

function sourcesOf(sourceMap) {
  return JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(source =>
    relative(ROOT, resolve(APP, source)).replaceAll(sep, '/'),
  );
}

bundle('android');
bundle('ios');

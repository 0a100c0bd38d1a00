import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

const BINARIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
}[process.platform];

const { resolve } = createRequire(join(APP, 'package.json'));
const inPackage = (name, ...path) =>
  join(dirname(resolve(`${name}/package.json`)), ...path);

/** Runs a program in the app's folder and gives its output. Throws, with the output, when it fails. */
function run(program, args) {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    cwd: APP,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0)
    throw error ?? new Error(`${program} failed:\n${stdout}${stderr}`);
  return { stdout, stderr };
}

export const reactNative = (...args) =>
  run(process.execPath, [inPackage('react-native', 'cli.js'), ...args]);

/** The compiler that a release build uses. */
export const hermesc = (...args) =>
  run(inPackage('hermes-compiler', 'hermesc', BINARIES, 'hermesc'), args);

/** The last Hermes that Meta published for desktops. It is older than the one in the app. */
export const hermes = (...args) =>
  run(inPackage('hermes-engine-cli', BINARIES, 'hermes'), args);

import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { APP, reactNative, ROOT } from '../../../scripts/phone/tools.js';

const readPackage = (folder: string) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

const folderOf = (name: string) =>
  [APP, ROOT].map(base => join(base, 'node_modules', name)).find(existsSync)!;

const nativeLibraries = Object.keys(readPackage(APP).dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(folderOf(name)).some(file => file.endsWith('.podspec')),
);

test('every native library is linked on both platforms', () => {
  const { dependencies, project } = JSON.parse(reactNative('config').stdout);

  expect(project.android.applicationId).toBe('app.vanbook');
  expect(Object.keys(dependencies).sort()).toEqual(nativeLibraries.sort());
  const unlinked = nativeLibraries.filter(name => {
    const { android, ios } = dependencies[name].platforms;
    return !android?.packageInstance || !existsSync(ios?.podspecPath);
  });
  expect(unlinked).toEqual([]);
});

test('Android codegen writes the interface of every native library', () => {
  const output = mkdtempSync(join(tmpdir(), 'vanbook-codegen-'));
  onTestFinished(() => rmSync(output, { recursive: true }));

  reactNative('codegen', '--platform=android', `--outputPath=${output}`);

  const written = readdirSync(output, { recursive: true, encoding: 'utf8' });
  const specs = nativeLibraries
    .map(name => readPackage(folderOf(name)).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  expect(specs.length).toBeGreaterThan(10);
  expect(written.map(path => parse(path).name)).toEqual(
    expect.arrayContaining(specs),
  );
});

test('the database is built with SQLCipher and text indexes', () => {
  expect(readPackage(APP)['op-sqlite']).toEqual({
    sqlcipher: true,
    fts5: true,
  });
});

test('the image resizer is patched, so that its pod installs and links', () => {
  const folder = folderOf('@bam.tech/react-native-image-resizer');
  const podspec = readFileSync(
    join(folder, 'react-native-image-resizer.podspec'),
    'utf8',
  );
  expect(podspec).not.toMatch(/dependency "RCT-Folly"|AssetsLibrary/);
});

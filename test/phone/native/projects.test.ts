import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';
import plist from 'plist';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { APP, ROOT } from '../../../scripts/phone/tools.js';

const read = (...path: string[]) => readFileSync(join(APP, ...path), 'utf8');
const missing = (paths: string[]) =>
  paths.filter(path => !existsSync(join(APP, path)));
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);
const filesIn = (folder: string) =>
  readdirSync(join(APP, folder), { recursive: true, encoding: 'utf8' });

describe('Android', () => {
  const MAIN = 'android/app/src/main';

  test.each([
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
  ])('each path in %s exists', file => {
    const paths = captures(read(file), /["'](\.\.?\/[^"']+)["']/g).map(path =>
      join(dirname(file), path.replace('%OS-BIN%', 'linux64-bin')),
    );
    expect(paths).not.toEqual([]);
    expect(missing(paths)).toEqual([]);
  });

  test('each class in the manifest exists', () => {
    const classes = captures(
      read(MAIN, 'AndroidManifest.xml'),
      /android:name="\.(\w+)"/g,
    );
    expect(classes).toHaveLength(2);
    expect(
      missing(classes.map(name => `${MAIN}/java/app/vanbook/${name}.kt`)),
    ).toEqual([]);
  });

  test('each resource that is named is defined', () => {
    const xml = filesIn(MAIN)
      .filter(file => file.endsWith('.xml'))
      .map(file => read(MAIN, file))
      .join('');
    const defined = [
      ...filesIn(`${MAIN}/res`)
        .map(parse)
        .map(({ dir, name }) => `${dir.split('-')[0]}/${name}`),
      ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, kind, name]) => `${kind}/${name}`,
      ),
    ];
    const [smallIcon] = captures(
      read('src/services/notifications.ts'),
      /smallIcon: '(\w+)'/g,
    );
    const named = [...captures(xml, /@(\w+\/\w+)/g), `drawable/${smallIcon}`];
    expect(named.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('each permission that a library asks for is either wanted or removed', () => {
    const permissionsIn = (manifest: string) =>
      captures(manifest, /android\.permission\.(\w+)/g);
    const decided = permissionsIn(read(MAIN, 'AndroidManifest.xml'));
    const asked = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map(name =>
        join(
          ROOT,
          'node_modules',
          name,
          'android/src/main/AndroidManifest.xml',
        ),
      )
      .filter(existsSync)
      .flatMap(path => permissionsIn(readFileSync(path, 'utf8')));
    expect(asked).toContain('POST_NOTIFICATIONS');
    expect(asked.filter(name => !decided.includes(name))).toEqual([]);
  });
});

describe('iOS', () => {
  const PROJECT = 'ios/Vanbook.xcodeproj/project.pbxproj';
  const { objects } = xcode.project(join(APP, PROJECT)).parseSync()
    .hash.project;
  const all = (kind: string) =>
    Object.values<any>(objects[kind]).filter(object => object.isa);
  const info: any = plist.parse(read('ios/Vanbook/Info.plist'));

  test('each path in the Xcode project exists', () => {
    const paths = [
      ...all('PBXFileReference')
        .filter(file => file.sourceTree === '"<group>"')
        .map(file => file.path.replaceAll('"', '')),
      ...all('XCBuildConfiguration').flatMap(
        ({ buildSettings }) => buildSettings.INFOPLIST_FILE ?? [],
      ),
      ...captures(read(PROJECT), /\$REACT_NATIVE_PATH\/([\w./-]+)/g).map(
        path => `../../node_modules/react-native/${path}`,
      ),
      ...captures(read('ios/Podfile'), /(\S+\.rb)/g).map(
        path => `../../node_modules/${path}`,
      ),
    ];
    // `pod install` writes the rest.
    const ours = paths.filter(path => !path.startsWith('Target Support Files'));
    expect(ours).toContain('Vanbook/AppDelegate.swift');
    expect(missing(ours.map(path => join('ios', path)))).toEqual([]);
  });

  test('each object that the project or its scheme refers to is defined', () => {
    const defined = Object.values<object>(objects).flatMap(Object.keys);
    const scheme = read(
      'ios/Vanbook.xcodeproj/xcshareddata/xcschemes/Vanbook.xcscheme',
    );
    const named = captures(read(PROJECT) + scheme, /\b([0-9A-F]{24})\b/g);
    expect(named.filter(id => !defined.includes(id))).toEqual([]);
  });

  test('each image in the asset catalogue exists', () => {
    const catalogue = 'ios/Vanbook/Images.xcassets';
    const images = filesIn(catalogue)
      .filter(file => file.endsWith('Contents.json'))
      .flatMap(file =>
        captures(read(catalogue, file), /"filename": "(.+?)"/g).map(name =>
          join(catalogue, dirname(file), name),
        ),
      );
    expect(images).not.toEqual([]);
    expect(missing(images)).toEqual([]);
  });

  test('the fonts and the privacy manifest are copied into the app', () => {
    const fonts = filesIn('assets/fonts');
    const copied = all('PBXResourcesBuildPhase')[0].files.map((file: any) =>
      file.comment.replace(' in Resources', ''),
    );
    expect(copied).toEqual(
      expect.arrayContaining([...fonts, 'PrivacyInfo.xcprivacy']),
    );
    expect(info.UIAppFonts.sort()).toEqual([...fonts, 'Ionicons.ttf'].sort());
    expect(
      plist.parse(read('ios/Vanbook/PrivacyInfo.xcprivacy')),
    ).toMatchObject({ NSPrivacyTracking: false });
  });

  test("the version is the app's", () => {
    const { version } = JSON.parse(read('package.json'));
    expect(captures(read(PROJECT), /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });
});

test('each browser twin exports all that its phone module does', () => {
  const exportsOf = (file: string) =>
    captures(
      read('src', file),
      /^export (?:async )?(?:function|const|class) (\w+)/gm,
    );
  const twins = filesIn('src').filter(file => file.includes('.web.'));
  const lacking = twins.flatMap(twin =>
    filesIn('src')
      .filter(
        file =>
          file.replace(/\.tsx?$/, '') === twin.replace(/\.web\.tsx?$/, ''),
      )
      .flatMap(exportsOf)
      .filter(name => !exportsOf(twin).includes(name))
      .map(name => `${twin}: ${name}`),
  );
  expect(twins).not.toEqual([]);
  expect(lacking).toEqual([]);
});

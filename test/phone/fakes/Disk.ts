import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { nativeError } from '../support/AppProcess.ts';
import { newFolder, os } from '../support/outside.ts';

type Callback = (...results: unknown[]) => void;

/** The app's container, as a real folder: react-native-blob-util and async-storage. */
export class Disk {
  root = join(newFolder(), 'container');
  private readonly preferences = new Map<string, string>();

  path(area: 'documents' | 'cache' | 'databases', name = '') {
    fs.mkdirSync(join(this.root, area), { recursive: true });
    return join(this.root, area, name);
  }

  /** As the system does when storage runs low. */
  clearCache() {
    fs.rmSync(this.path('cache'), { recursive: true });
  }

  /** As iOS does when the app is updated. */
  moveContainer() {
    fs.renameSync(this.root, `${this.root}-moved`);
    this.root += '-moved';
  }

  modules() {
    return {
      ReactNativeBlobUtil: {
        getConstants: () => ({
          DocumentDir: this.path('documents'),
          CacheDir: this.path('cache'),
        }),
        ...fileMethods,
      },
      RNAsyncStorage: {
        getValues: async (store: string, keys: string[]) =>
          keys.map(key => ({
            key,
            value: this.preferences.get(`${store}/${key}`) ?? null,
          })),
        setValues: async (
          store: string,
          entries: { key: string; value: string }[],
        ) =>
          entries.forEach(({ key, value }) =>
            this.preferences.set(`${store}/${key}`, value),
          ),
      },
    };
  }
}

function existing(path: string) {
  if (!fs.existsSync(path))
    throw nativeError('ENOENT', `No such file '${path}'`);
  return path;
}

const fileMethods = {
  // The library checks for these as it loads. Vanbook never calls them.
  fetchBlob: true,
  fetchBlobForm: true,
  exists(path: string, done: Callback) {
    const found = fs.statSync(path, { throwIfNoEntry: false });
    done(Boolean(found), Boolean(found?.isDirectory()));
  },
  ls: async (path: string) => [...fs.readdirSync(existing(path))],
  readFile: async (path: string, encoding: BufferEncoding) =>
    fs.readFileSync(existing(path), encoding),
  async writeFile(path: string, encoding: BufferEncoding, data: string) {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, data, encoding);
  },
  mv(from: string, to: string, done: Callback) {
    if (!fs.existsSync(from))
      return done(`Source file at path ${from} does not exist`);
    if (os === 'ios' && fs.existsSync(to))
      return done('An item with the same name already exists.');
    fs.renameSync(from, to);
    done();
  },
  unlink(path: string, done: Callback) {
    fs.rmSync(path, { recursive: true, force: true });
    done();
  },
};

import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { node, os } from '../support/outside.ts';
import type { Disk } from './Disk.ts';

/** A plain JPEG. Orientation 6 is a phone held upright, whose sensor lies on its side. */
export const aPicture = (width = 4000, height = 3000, orientation = 1) =>
  node
    .sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

/** react-native-permissions, image-picker and image-resizer. */
export class Camera {
  permission: 'unasked' | 'granted' | 'blocked' = 'unasked';
  /** What the person says to the system's prompt. */
  answer: 'granted' | 'blocked' = 'granted';
  /** What the person takes or chooses next. With none, they cancel. */
  next: Buffer[] = [];
  readonly opened: ('camera' | 'library' | 'settings')[] = [];

  modules(disk: Disk) {
    const hand = (
      from: 'camera' | 'library',
      done: (response: object) => void,
    ) => {
      this.opened.push(from);
      const assets = this.next.splice(0).map(bytes => {
        const path = disk.path('cache', `${randomUUID()}.jpg`);
        writeFileSync(path, bytes);
        return { uri: pathToFileURL(path).href };
      });
      done(assets.length > 0 ? { assets } : { didCancel: true });
    };
    return {
      RNPermissions: {
        check: async () => this.status(),
        request: async () => {
          if (this.permission === 'unasked') this.permission = this.answer;
          return this.permission;
        },
        openSettings: async () => void this.opened.push('settings'),
      },
      ImagePicker: {
        launchCamera: (_options: object, done: any) =>
          this.permission === 'granted'
            ? hand('camera', done)
            : done({ errorCode: 'others' }),
        // Like Android's older picker, this ignores `selectionLimit`.
        launchImageLibrary: (_options: object, done: any) =>
          hand('library', done),
      },
      ImageResizer: {
        async createResizedImage(
          uri: string,
          width: number,
          height: number,
          format: string,
          quality: number,
          _mode: string,
          onlyScaleDown: boolean,
        ) {
          const path = disk.path('cache', `${randomUUID()}.${format}`);
          const image = node
            .sharp(fileURLToPath(uri))
            .rotate()
            .resize(width, height, {
              fit: 'inside',
              withoutEnlargement: onlyScaleDown,
            });
          const saved = await (
            format === 'PNG' ? image.png() : image.jpeg({ quality })
          ).toFile(path);
          return {
            path,
            uri: pathToFileURL(path).href,
            width: saved.width,
            height: saved.height,
          };
        },
      },
    };
  }

  /** Android's check never says "blocked". */
  private status() {
    if (this.permission === 'granted') return 'granted';
    return this.permission === 'blocked' && os === 'ios' ? 'blocked' : 'denied';
  }
}

import ImageResizer, {
  type ResizeFormat,
} from '@bam.tech/react-native-image-resizer';
import { LIMITS } from '@vanbook/core/rules/limits';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { pathOf, readBase64 } from './phoneFiles';
import { fitLogo, UNREADABLE_PICTURE } from './pictureSizes';
import { readPreference, writePreference } from './preferences';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

type PhotoPick =
  /** `leftOut` counts those chosen past the limit, which not every picker can enforce. */
  { photos: PickedPhoto[]; leftOut: number } | { cameraDenied: true };

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
const CAMERA_ANSWER = 'cameraAnswer';

/** Resized JPEGs in a temporary folder; none when the person cancels. */
export async function pickPhotos(
  from: 'camera' | 'library',
  limit: number,
): Promise<PhotoPick> {
  if (from === 'camera' && (await refusesCamera()))
    return { cameraDenied: true };
  const uris =
    from === 'camera'
      ? urisOf(await launchCamera({ mediaType: 'photo' }))
      : await chooseFromLibrary(limit);
  const photos: PickedPhoto[] = [];
  // One at a time: a few full-size bitmaps at once exhaust a modest phone's memory.
  for (const uri of uris.slice(0, limit)) {
    photos.push(await resize(uri, LIMITS.photoEdge, 'JPEG'));
  }
  return { photos, leftOut: uris.length - photos.length };
}

/** A PNG data URI, or null when the person cancels. */
export async function pickLogo(): Promise<string | null> {
  const [original] = await chooseFromLibrary(1);
  if (!original) return null;
  return fitLogo(async edge => {
    const { uri } = await resize(original, edge, 'PNG');
    return `data:image/png;base64,${await readBase64(pathOf(uri))}`;
  });
}

/** True when only the system's Settings can give the camera back. */
export async function isCameraDenied(): Promise<boolean> {
  const status = await check(CAMERA);
  if (Platform.OS === 'ios') return status === RESULTS.BLOCKED;
  // Android tells "never asked" from "refused for good" only in its answer to a request.
  return (
    status === RESULTS.DENIED &&
    (await readPreference(CAMERA_ANSWER)) === RESULTS.BLOCKED
  );
}

export async function openSystemSettings(): Promise<void> {
  // "Ask every time" may be chosen there, and only a fresh request would show it.
  await writePreference(CAMERA_ANSWER, RESULTS.DENIED);
  await openSettings('application');
}

async function refusesCamera(): Promise<boolean> {
  const answer = await request(CAMERA);
  await writePreference(CAMERA_ANSWER, answer);
  return answer === RESULTS.DENIED || answer === RESULTS.BLOCKED;
}

async function chooseFromLibrary(limit: number): Promise<string[]> {
  return urisOf(
    await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }),
  );
}

function urisOf({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): string[] {
  if (errorCode === 'camera_unavailable') {
    throw new Error('This device has no camera. Choose from the library.');
  }
  if (errorCode) throw new Error(UNREADABLE_PICTURE, { cause: errorMessage });
  return assets.flatMap(asset => asset.uri ?? []);
}

/** Turns the picture upright and drops its EXIF data, location included. */
async function resize(
  original: string,
  edge: number,
  format: ResizeFormat,
): Promise<PickedPhoto> {
  try {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      original,
      edge,
      edge,
      format,
      LIMITS.photoQualityPct,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  } catch (cause) {
    throw new Error(UNREADABLE_PICTURE, { cause });
  }
}

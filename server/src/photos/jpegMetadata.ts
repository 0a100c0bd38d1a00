const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
/** JFIF, the colour profile and Adobe's colour transform: the application segments that affect how the picture looks. */
const FOR_DISPLAY = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;

const isMetadata = (marker: number, segment: Buffer): boolean =>
  marker === COMMENT ||
  (marker >= 0xe0 &&
    marker <= 0xef &&
    !FOR_DISPLAY.test(segment.toString('latin1', 4, 16)));

/** Passes over padding, and over the escaped bytes and restart markers within a scan. */
function nextMarker(jpeg: Buffer, from: number): number {
  for (
    let at = jpeg.indexOf(0xff, from);
    at >= 0;
    at = jpeg.indexOf(0xff, at + 1)
  ) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker !== 0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd7))
      return at;
  }
  return jpeg.length;
}

/** The same pixels without Exif, XMP, IPTC, comments or what cameras append, any of which may say where it was taken. */
export function withoutMetadata(jpeg: Buffer): Buffer {
  const kept = [jpeg.subarray(0, 2)];
  let at = nextMarker(jpeg, 2);
  while (at + 4 <= jpeg.length && jpeg[at + 1] !== END_OF_IMAGE) {
    const marker = jpeg.readUInt8(at + 1);
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarker(jpeg, end);
    const segment = jpeg.subarray(at, marker === START_OF_SCAN ? next : end);
    if (!isMetadata(marker, segment)) kept.push(segment);
    at = next;
  }
  return Buffer.concat([...kept, Buffer.of(0xff, END_OF_IMAGE)]);
}

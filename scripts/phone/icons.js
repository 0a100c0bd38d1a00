// Draws every launcher, launch-screen and notification icon from app/assets/logo.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { APP } from './tools.js';

const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/Vanbook/Images.xcassets';
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_MARK_POINTS = 192;
const LOGO_UNITS = 96;

const logo = readFileSync(join(APP, 'assets/logo.svg'), 'utf8');
const van = /id="van"[^>]*\sd="([^"]+)"/.exec(logo)[1];
const withCorners = radius => logo.replace(/rx="\d+"/, `rx="${radius}"`);
const vanAlone = logo.replace(/<rect id="ground"[^>]*>/, '');

const draw = (svg, pixels) =>
  sharp(Buffer.from(svg), { density: (72 * pixels) / LOGO_UNITS }).png();

function save(path, content) {
  const file = join(APP, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function saveImageList(set, images) {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  save(
    `${CATALOGUE}/${set}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

/** The van, centred in a square that is `units` of the logo's own units wide. */
function vectorDrawable(dp, units) {
  const shift = (units - LOGO_UNITS) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${units}"
    android:viewportHeight="${units}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="${van}" />
    </group>
</vector>
`;
}

for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
  const round = withCorners(LOGO_UNITS / 2);
  const folder = `${RES}/mipmap-${density}`;
  save(`${folder}/ic_launcher.png`, await draw(logo, pixels).toBuffer());
  save(`${folder}/ic_launcher_round.png`, await draw(round, pixels).toBuffer());
}
// A launcher shows the middle two thirds of an adaptive icon.
save(
  `${RES}/drawable/ic_launcher_foreground.xml`,
  vectorDrawable(108, LOGO_UNITS * 1.5),
);
save(`${RES}/drawable/ic_notification.xml`, vectorDrawable(24, 70));

// Xcode derives the other sizes. The App Store refuses an icon with an alpha channel.
save(
  `${CATALOGUE}/AppIcon.appiconset/icon.png`,
  await draw(withCorners(0), 1024).removeAlpha().toBuffer(),
);
saveImageList('AppIcon.appiconset', [
  {
    filename: 'icon.png',
    idiom: 'universal',
    platform: 'ios',
    size: '1024x1024',
  },
]);

const marks = [];
for (const scale of [2, 3]) {
  const filename = `mark@${scale}x.png`;
  const mark = await draw(vanAlone, LAUNCH_MARK_POINTS * scale).toBuffer();
  save(`${CATALOGUE}/LaunchMark.imageset/${filename}`, mark);
  marks.push({ filename, idiom: 'universal', scale: `${scale}x` });
}
saveImageList('LaunchMark.imageset', marks);

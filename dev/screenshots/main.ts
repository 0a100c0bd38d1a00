// Makes the manual's pictures or, with --gallery, a picture of every screen and state.
import { parseArgs } from 'node:util';
import { startBrowserRig } from '../../test/support/browser.ts';
import { takeGallery } from './gallery.ts';
import { takeManualPictures } from './manual.ts';

/** Ten on a Wednesday morning in Sydney. */
const NOW = '2027-03-09T23:00:00Z';

const pattern = { type: 'string', default: '' } as const;
const { gallery, scenes, looks } = parseArgs({
  options: { gallery: { type: 'string' }, scenes: pattern, looks: pattern },
}).values;

const rig = await startBrowserRig({ now: NOW });
try {
  if (gallery)
    await takeGallery(rig, {
      folder: gallery,
      scenes: new RegExp(scenes),
      looks: new RegExp(looks),
    });
  else await takeManualPictures(rig);
} finally {
  await rig.stop();
}

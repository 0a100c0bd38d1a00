import { randomUUID } from 'node:crypto';
import { addJob } from '../../support/apiBuilders.ts';
import { aPicture } from '../fakes/Camera.ts';
import { os, startServer } from '../support/outside.ts';
import { load, Phone } from '../support/Phone.ts';

test('a note and a photo left unsent by a closed app go out in the background', async () => {
  const server = await startServer();
  const owner = await server.signUp();
  const { jobId } = await addJob(owner);
  const phone = new Phone();
  phone.boot();
  const { startApp, requestCode, signIn } = load('usecases/account/session');
  await startApp();
  await requestCode(server.url, owner.email);
  await signIn(server.url, owner.email, await server.mail.code(owner.email));
  await load('usecases/device/unsent').syncNow();

  phone.network.switchTo('none');
  phone.camera.next = [await aPicture()];
  const { edit, now } = load('usecases/edit');
  await edit('note.add', { id: randomUUID(), jobId, body: 'Lift is out' });
  const {
    photos: [{ uri, ...size }],
  } = await load('services/photoPicker').pickPhotos('camera', 1);
  const photo = {
    id: randomUUID(),
    jobId,
    noteId: null,
    createdAt: now(),
    ...size,
  };
  await load('services/photoFiles').keepPhoto(photo.id, uri);
  await load('sync/currentDevice').currentDevice().queuePhoto(photo);
  await phone.kill();
  phone.disk.clearCache();
  phone.network.switchTo('cellular');
  expect(await owner.sync()).toMatchObject({ notes: [], photos: [] });

  phone.boot();
  require('../../../app/index.js');
  await phone.system.runBackgroundFetch({ headless: os === 'android' });

  expect(await owner.sync()).toMatchObject({
    notes: [{ body: 'Lift is out' }],
    photos: [{ id: photo.id, width: 1600, height: 1200 }],
  });
});

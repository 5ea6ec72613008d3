import { buildJob, buildPhoto } from '../../../test/factories';
import { buildFileStore } from '../../../test/fakes/fileStore';
import { buildPlatform } from '../../../test/fakes/platform';
import {
  failRequest,
  restartOffline,
  startSyncedDevice,
} from '../../../test/scriptedServer';
import { buildInsert } from '../../Core/changes';
import { selectFlaggedChanges } from '../Queue/queueSelectors';
import { selectJobById } from '../Records/recordSelectors';
import { signOut } from '../Session/sessionThunks';
import { selectUnsentChanges, selectUnsentCount } from '../Sync/syncSelectors';
import { loadPhotoUri, queuePhotos } from './photoThunks';

const PICKED_PHOTO = {
  uri: 'file:///camera/1.jpg',
  width: 1600,
  height: 1200,
  contentType: 'image/jpeg',
};

const startWithJob = async ({ job = buildJob(), upload } = {}) => {
  const fileStore = buildFileStore({ upload });
  const platform = buildPlatform({ fileStore });
  const started = await startSyncedDevice({ jobs: [job] }, { platform });
  const addPhoto = (jobId = job.id) =>
    started.device.dispatch(queuePhotos(jobId, [PICKED_PHOTO]));
  return { ...started, job, fileStore, addPhoto };
};

const waitUntilSent = device =>
  device.waitForState(state => selectUnsentCount(state) === 0);

test('a photo taken offline shows on its job after a restart, and uploads later', async () => {
  const { device, job, fileStore, addPhoto } = await startWithJob();
  device.setIsOnline(false);
  await addPhoto();
  await restartOffline(device);
  const [photo] = device.select(selectJobById, job.id).photos;

  device.setIsOnline(true);
  await waitUntilSent(device);

  expect(fileStore.uploads).toMatchObject([
    {
      url: `https://tallyvan.test/jobs/${job.id}/photos`,
      fields: { id: photo.id },
    },
  ]);
});

test("a photo waits for its job's insert", async () => {
  const { device, server, fileStore, addPhoto } = await startWithJob();
  const insert = buildInsert('jobs', buildJob());
  server.routes['POST /changes'] = failRequest;
  await device.queue(insert);
  await addPhoto(insert.payload.id);
  await device.sync();
  const earlyUploadCount = fileStore.uploads.length;

  server.restoreRoutes();
  await device.sync();
  await waitUntilSent(device);

  expect(earlyUploadCount).toBe(0);
  expect(fileStore.uploads).toHaveLength(1);
});

test('a stalled upload does not delay other changes', async () => {
  const { device, job, addPhoto } = await startWithJob({
    upload: () => new Promise(() => {}),
  });
  await addPhoto();

  await device.queue(buildInsert('notes', { jobId: job.id, body: 'Done' }));
  await device.sync();

  expect(device.select(selectUnsentChanges)).toMatchObject([
    { table: 'photos' },
  ]);
});

test('a refused photo goes to review and keeps its file', async () => {
  const body = '{"code":"validation","message":"Use a JPEG or PNG."}';
  const { device, fileStore, addPhoto } = await startWithJob({
    upload: async () => ({ status: 422, body }),
  });

  await addPhoto();
  await device.waitForState(state => selectFlaggedChanges(state).length > 0);

  expect(device.select(selectFlaggedChanges)[0].error.message).toBe(
    'Use a JPEG or PNG.',
  );
  expect(fileStore.files.size).toBe(1);
});

test('a photo is downloaded once', async () => {
  const { device, fileStore } = await startWithJob();
  const { id } = buildPhoto();

  await device.dispatch(loadPhotoUri(id, 'thumbnail'));
  const uri = await device.dispatch(loadPhotoUri(id, 'thumbnail'));

  expect(uri).toContain(id);
  expect(fileStore.downloads).toHaveLength(1);
});

test.each([
  [
    'losing a job',
    ({ device, server, job }) => {
      server.pages.push({ tombstones: [{ table: 'jobs', id: job.id }] });
      return device.sync();
    },
  ],
  ['signing out', ({ device }) => device.dispatch(signOut())],
])('%s deletes uploaded photos and keeps unsent ones', async (_, loseJob) => {
  const photo = buildPhoto();
  const started = await startWithJob({
    job: buildJob({ photos: [photo] }),
    upload: failRequest,
  });
  await started.device.dispatch(loadPhotoUri(photo.id, 'full'));
  await started.addPhoto();

  await loseJob(started);

  expect([...started.fileStore.files.values()]).toEqual([PICKED_PHOTO.uri]);
});

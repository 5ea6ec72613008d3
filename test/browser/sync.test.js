import {
  createAssignedJob,
  openAssignedJob,
  saveJobText,
} from '../../dev/browser/syncFixtures';
import { waitUntil } from '../../dev/stack/network';
import { expectHidden, expectVisible, openDevice, stack } from './support';

/** Returns the technician's device, offline, after it has saved a description. */
const describeJobOffline = async ({ member }) => {
  const device = await openDevice({ member });
  await openAssignedJob(device);
  await device.setOffline(true);
  await saveJobText(device, 'Description', 'Cracked flue');
  return device;
};

test('acceptance check 9: Offline edit syncs', async () => {
  const { owner, member } = await createAssignedJob(stack);
  const first = await openDevice({ member: owner });
  const second = await openDevice({ member });
  await openAssignedJob(first);
  await first.setOffline(true);

  await first.tap('Edit job');
  await first.page.getByRole('textbox', { name: 'Title' }).fill('Boiler leak');
  await first.tap('Save job');
  await expectVisible(
    first.page.getByText('Offline · 1 change not synced yet'),
  );
  await first.setOffline(false);

  await expectVisible(second.page.getByText('Boiler leak'), {
    timeout: 10_000,
  });
  await expectHidden(first.page.getByText(/not synced yet/i));
});

test('an offline edit survives a restart and is sent afterwards', async () => {
  const fixture = await createAssignedJob(stack);
  const device = await describeJobOffline(fixture);

  await device.restart();
  await expectVisible(device.page.getByText('Not synced yet', { exact: true }));
  await device.setOffline(false);

  await waitUntil(
    async () => (await fixture.getJob()).description === 'Cracked flue',
  );
  await expectHidden(device.page.getByText(/not synced yet/i));
});

test('a conflict shows the value that lost', async () => {
  const fixture = await createAssignedJob(stack);
  const device = await describeJobOffline(fixture);
  await fixture.updateJob({ description: 'Bring a ladder' });

  await device.setOffline(false);

  await expectVisible(device.page.getByText('Bring a ladder'));
  await device.tap(/1 sync notice/);
  await expectVisible(
    device.page.getByText(/replaced your description: “Cracked flue”/),
  );
});

describe('an edit to a job that was reassigned meanwhile', () => {
  const openReview = async () => {
    const fixture = await createAssignedJob(stack);
    const device = await describeJobOffline(fixture);
    await fixture.updateJob({ assigneeId: fixture.owner.id });
    await device.setOffline(false);
    await device.tap(/1 change needs review/);
    await expectVisible(device.page.getByText('Description: Cracked flue'));
    return { device, ...fixture };
  };

  test('reaches the job as a note', async () => {
    const { device, getJob } = await openReview();

    await device.tap('Add to the job as a note');

    await expectVisible(device.page.getByText('Everything is synced'));
    expect((await getJob()).notes[0].body).toContain('Cracked flue');
  });

  test('is edited and sent once the job is assigned back', async () => {
    const { device, member, getJob, updateJob } = await openReview();
    await updateJob({ assigneeId: member.id });

    await device.tap(/^Edit$/);
    await device.page.getByRole('textbox').fill('Cracked flue pipe');
    await device.tap('Save and sync');

    await expectVisible(device.page.getByText('Everything is synced'));
    expect((await getJob()).description).toBe('Cracked flue pipe');
  });

  test('is discarded after a confirmation', async () => {
    const { device, getJob } = await openReview();

    await device.tap('Discard');
    await device.tap('Discard change');

    await expectVisible(device.page.getByText('Everything is synced'));
    expect((await getJob()).description).toBe('');
  });
});

test('an inactive member is signed out and can share their unsent changes', async () => {
  const fixture = await createAssignedJob(stack);
  const device = await describeJobOffline(fixture);
  await fixture.owner.api.patch(`/members/${fixture.member.id}`, {
    active: false,
  });

  await device.setOffline(false);
  await expectVisible(
    device.page.getByText('Your account is no longer active'),
  );
  await device.tap('Share');

  await expectVisible(
    device.page
      .getByRole('dialog', { name: 'Share' })
      .getByText(/Cracked flue/),
  );
});

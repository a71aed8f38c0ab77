import { getDocumentPath, getThumbnailPath } from '../../src/services/library/storage-paths';
import { createShow } from '../factories';
import { waitUntil } from '../wait-until';
import { createEmail, getBackedUpNames, startDevice, startSignedInDevice } from './support/device';

const JPEG_BASE64 = '/9j/4AAQ';

async function startWithBackedUpShow() {
  const device = await startSignedInDevice();
  const show = await device.library.createShow('Sunday');
  await device.backup.synchronize();
  return { device, show };
}

describe('backup', () => {
  it('uploads the shows made before sign-in', async () => {
    const email = createEmail();
    const device = await startDevice();
    await device.library.createShow('Sunday');
    await device.signIn(email);
    expect(await getBackedUpNames(email)).toEqual(['Sunday']);
  });

  it('uploads an edit of the open show without being asked', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.show.openShow(show);
    device.stores.document.getState().editDocument((draft) => void (draft.name = 'Easter'));
    await waitUntil(
      () => device.getShow(show).name === 'Easter' && device.getStatus(show) === 'backedUp',
    );
    expect(await getBackedUpNames(device.email)).toEqual(['Easter']);
  });

  it('restores a show unchanged, with its thumbnail', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.platform.fileSystem.files.set(getThumbnailPath(show.id), JPEG_BASE64);
    device.library.markThumbnailChanged(show.id);
    await device.backup.synchronize();

    const newDevice = await startSignedInDevice(device.email);
    expect(newDevice.getShow(show)).toEqual(device.getShow(show));
    expect(newDevice.platform.fileSystem.files.get(getThumbnailPath(show.id))).toBe(JPEG_BASE64);
  });

  it('backs up a show whose thumbnail is not a JPEG', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.platform.fileSystem.files.set(getThumbnailPath(show.id), 'AAAA');
    device.library.markThumbnailChanged(show.id);
    await device.library.renameShow(show.id, 'Easter');
    await device.backup.synchronize();
    expect(device.getStatus(show)).toBe('backedUp');
  });

  it('marks a show over 1 MB as too large and backs up the others', async () => {
    const device = await startSignedInDevice();
    const preset = { sourceId: createShow().id, slot: 1, pan: null, tilt: null, zoom: null };
    const largeShow = createShow([], { ptzPresets: Array(12_000).fill(preset) });
    await device.library.saveDocument(largeShow);
    const smallShow = await device.library.createShow('Small');
    await device.backup.synchronize();
    expect([largeShow, smallShow].map(device.getStatus)).toEqual(['payloadTooLarge', 'backedUp']);
  });
});

describe('an unreadable show file', () => {
  async function restartWithFile(text: string) {
    const { device, show } = await startWithBackedUpShow();
    device.platform.fileSystem.files.set(getDocumentPath(show.id), text);
    const restarted = await device.restart();
    await restarted.backup.synchronize();
    return { device: restarted, email: device.email };
  }

  it('keeps its backup', async () => {
    const { email } = await restartWithFile('{');
    expect(await getBackedUpNames(email)).toEqual(['Sunday']);
  });

  it('is restored from its backup if it is damaged', async () => {
    const { device } = await restartWithFile('{');
    expect(device.getShowNames()).toEqual(['Sunday']);
    expect(device.stores.library.getState().unreadableFiles).toEqual([]);
  });

  it('is kept beside the restored show', async () => {
    const { device } = await restartWithFile('{"damaged');
    expect([...device.platform.fileSystem.files.values()]).toContain('{"damaged');
  });

  it('is not replaced if a newer version of the app wrote it', async () => {
    const { device } = await restartWithFile('{"formatVersion":2}');
    expect(device.getShowNames()).toEqual([]);
  });
});

describe('without the server', () => {
  it.each(['offline', 'captivePortal'] as const)('queues an edit (%s)', async (linkState) => {
    const { device, show } = await startWithBackedUpShow();
    device.link.state = linkState;
    await device.library.renameShow(show.id, 'Easter');
    await device.backup.synchronize();
    expect(device.getStatus(show)).toBe('waiting');
  });

  it('retries an offline edit until the server has it', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.link.state = 'offline';
    await device.library.renameShow(show.id, 'Easter');
    await waitUntil(() => device.getStatus(show) === 'waiting');
    device.link.state = 'online';
    await waitUntil(() => device.getStatus(show) === 'backedUp');
    expect(await getBackedUpNames(device.email)).toEqual(['Easter']);
  });

  it('uploads a queued save after a restart', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.link.state = 'offline';
    await device.library.renameShow(show.id, 'Easter');
    await device.backup.synchronize();

    const restarted = await device.restart();
    await waitUntil(() => restarted.stores.backup.getState().syncedAtMs);
    expect(await getBackedUpNames(device.email)).toEqual(['Easter']);
  });

  it('sends a queued deletion after a restart', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.link.state = 'offline';
    await device.library.deleteShow(show.id);

    const restarted = await device.restart();
    await restarted.backup.synchronize();
    expect(restarted.getShowNames()).toEqual([]);
    expect(await getBackedUpNames(device.email)).toEqual([]);
  });

  it('does not conflict with its own save whose answer was lost', async () => {
    const { device, show } = await startWithBackedUpShow();
    device.link.state = 'losesSaveResponses';
    await device.library.renameShow(show.id, 'Easter');
    await device.backup.synchronize();
    device.link.state = 'offline';
    await device.library.renameShow(show.id, 'Pentecost');

    await (await device.restart()).backup.synchronize();
    expect(await getBackedUpNames(device.email)).toEqual(['Pentecost']);
  });

  it('deletes a new show whose only upload went unanswered', async () => {
    const device = await startSignedInDevice();
    device.link.state = 'losesSaveResponses';
    const show = await device.library.createShow('Sunday');
    await device.backup.synchronize();
    await device.library.deleteShow(show.id);
    device.link.state = 'online';
    await device.backup.synchronize();
    expect(await getBackedUpNames(device.email)).toEqual([]);
  });
});

describe('two devices', () => {
  async function startTwoDevices() {
    const { device: first, show } = await startWithBackedUpShow();
    return { first, second: await startSignedInDevice(first.email), show };
  }

  it('takes an edit from the other device', async () => {
    const { first, second, show } = await startTwoDevices();
    await first.library.renameShow(show.id, 'Easter');
    await first.backup.synchronize();
    await second.backup.synchronize();
    expect(second.getShowNames()).toEqual(['Easter']);
  });

  it('takes a deletion from the other device', async () => {
    const { first, second, show } = await startTwoDevices();
    await first.library.deleteShow(show.id);
    await first.backup.synchronize();
    await second.backup.synchronize();
    expect(second.getShowNames()).toEqual([]);
  });

  it('leaves an open show alone until it closes', async () => {
    const { first, second, show } = await startTwoDevices();
    second.show.openShow(second.getShow(show));
    await first.library.renameShow(show.id, 'Easter');
    await first.backup.synchronize();
    await second.backup.synchronize();
    expect(second.getShowNames()).toEqual(['Sunday']);

    await second.show.closeShow();
    await waitUntil(() => second.getShow(show).name === 'Easter');
  });

  it('keeps both versions of a show that both edited', async () => {
    const { first, second, show } = await startTwoDevices();
    await first.library.renameShow(show.id, 'Easter');
    await first.backup.synchronize();
    await second.library.renameShow(show.id, 'Pentecost');
    await second.backup.synchronize();
    await first.backup.synchronize();

    for (const device of [first, second]) {
      expect(device.getShow(show).name).toBe('Pentecost');
      expect(device.getShowNames()).toEqual(['Easter (other device)', 'Pentecost']);
    }
  });

  it('keeps an edit of a show that the other device deleted', async () => {
    const { first, second, show } = await startTwoDevices();
    await first.library.deleteShow(show.id);
    await first.backup.synchronize();
    await second.library.renameShow(show.id, 'Easter');
    await second.backup.synchronize();
    expect(await getBackedUpNames(first.email)).toEqual(['Easter']);
  });

  it('brings back a deleted show that the other device had edited', async () => {
    const { first, second, show } = await startTwoDevices();
    await first.library.renameShow(show.id, 'Easter');
    await first.backup.synchronize();
    await second.library.deleteShow(show.id);
    await second.backup.synchronize();
    expect(second.getShowNames()).toEqual(['Easter']);
  });

  it('does not let a new thumbnail overrule an edit from the other device', async () => {
    const { first, second, show } = await startTwoDevices();
    await first.library.renameShow(show.id, 'Easter');
    await first.backup.synchronize();
    second.show.openShow(second.getShow(show));
    second.platform.fileSystem.files.set(getThumbnailPath(show.id), JPEG_BASE64);
    second.library.markThumbnailChanged(show.id);
    await second.backup.synchronize();
    expect(await getBackedUpNames(first.email)).toEqual(['Easter']);
  });
});

describe('a change of account', () => {
  /** The first account leaves a backed-up show and one that never reached the server. */
  async function switchAccount() {
    const { device, show } = await startWithBackedUpShow();
    device.link.state = 'offline';
    await device.library.createShow('Offline');
    await device.backup.synchronize();
    await device.account.signOut();
    const secondEmail = createEmail();
    const restarted = await device.restart();
    await restarted.signIn(secondEmail);
    return { device: restarted, show, firstEmail: device.email, secondEmail };
  }

  it("uploads none of the first account's shows to the second", async () => {
    const { device, show, secondEmail } = await switchAccount();
    await device.library.renameShow(show.id, 'Easter');
    await device.library.duplicateShow(show);
    await device.library.createShow('Own');
    await device.backup.synchronize();
    expect(await getBackedUpNames(secondEmail)).toEqual(['Own']);
  });

  it("keeps the first account's shows on the device, marked as another account's", async () => {
    const { device, show } = await switchAccount();
    expect(device.getShowNames()).toEqual(['Offline', 'Sunday']);
    expect(device.getStatus(show)).toBe('otherAccount');
  });

  it("sends the first account's queue when it returns", async () => {
    const { device, firstEmail } = await switchAccount();
    await device.library.createShow('Own');
    await device.account.signOut();
    await device.signIn(firstEmail);
    expect(await getBackedUpNames(firstEmail)).toEqual(['Offline', 'Sunday']);
  });

  it('backs the shows up again when a deleted account is created anew', async () => {
    const { device } = await startWithBackedUpShow();
    await device.account.deleteAccount();
    await device.signIn(device.email);
    expect(await getBackedUpNames(device.email)).toEqual(['Sunday']);
  });
});

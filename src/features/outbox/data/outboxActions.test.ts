import { sealVisit } from '../../../../dev/simulation/visitActions';
import { createLocalFixture } from '../../../../tests/sync/localFixture';
import { loadUserStore } from '../../../app/loadUserStore';
import { DAY_MS } from '../../../domain/time/localTime';
import { enqueueNewMachine } from '../../masterData/data/technicianActions';
import { dequeueItem, pruneSyncedReports } from './outboxActions';
import { getSyncedReportStore } from './outboxStorage';

describe('enqueueItem', () => {
  it('keeps the order across a restart, whatever the clock and the key order', async () => {
    const { phone, target, clock, keyValueStorage, loadStoredState } = await createLocalFixture();
    const firstReport = await sealVisit(phone, target);
    clock.advanceTime(-DAY_MS);
    const secondReport = await sealVisit(phone, target);
    keyValueStorage.getAllKeys = async () => [...keyValueStorage.entries.keys()].reverse();

    const { outbox } = await loadStoredState();

    expect(outbox.items.map(item => item.id)).toEqual([firstReport.id, secondReport.id]);
  });

  it('keeps a machine before its report when it is registered again', async () => {
    const { phone, target, store, loadStoredState } = await createLocalFixture();
    const { customer } = target;
    const fields = { qrCode: 'M-NEW', customerId: customer.id };
    await sealVisit(phone, { customer, machine: await store.dispatch(enqueueNewMachine(fields)) });

    await store.dispatch(enqueueNewMachine(fields));

    const { outbox } = await loadStoredState();
    expect(outbox.items.map(item => item.payload.kind)).toEqual(['machine', 'report']);
  });
});

describe('pruneSyncedReports', () => {
  it.each([
    { ageDays: 2, fileCount: 2, copyCount: 1 },
    { ageDays: 4, fileCount: 0, copyCount: 1 },
    { ageDays: 15, fileCount: 0, copyCount: 0 },
  ])(
    'leaves $fileCount files and $copyCount copies of a report uploaded $ageDays days ago',
    async ({ ageDays, fileCount, copyCount }) => {
      const { phone, target, store, context, localFiles, loadStoredState } =
        await createLocalFixture();
      const report = await sealVisit(phone, target);
      await getSyncedReportStore(context).saveRecords({
        schemaVersion: 1,
        id: report.id,
        syncedAt: Date.now() - ageDays * DAY_MS,
        hasLocalFiles: true,
        report,
      });
      await store.dispatch(dequeueItem(report.id));

      await (await loadUserStore(context)).dispatch(pruneSyncedReports());

      expect(localFiles.files.size).toBe(fileCount);
      expect((await loadStoredState()).outbox.syncedReports).toHaveLength(copyCount);
    },
  );

  it('never touches a pending report, however old', async () => {
    const { phone, target, store, clock, localFiles, loadStoredState } = await createLocalFixture();
    await sealVisit(phone, target);
    clock.advanceTime(365 * DAY_MS);

    await store.dispatch(pruneSyncedReports());

    expect(localFiles.files.size).toBe(2);
    expect((await loadStoredState()).outbox.items).toHaveLength(1);
  });
});

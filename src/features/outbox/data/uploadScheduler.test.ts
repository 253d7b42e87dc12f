import { sealVisit } from '../../../../dev/simulation/visitActions';
import { createLocalFixture } from '../../../../tests/sync/localFixture';
import { MediaStoreError, type MediaErrorCode } from '../../../core/media/mediaStore';
import { selectUploadState } from './outboxSelectors';
import { restartUploads } from './outboxSlice';
import { startUploadScheduler } from './uploadScheduler';

jest.mock('firebase/firestore', () => ({ waitForPendingWrites: async () => {} }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts the scheduler with one report whose every upload fails with `errorCode`. */
async function startFailingUpload(errorCode: MediaErrorCode) {
  const fixture = await createLocalFixture();
  const report = await sealVisit(fixture.phone, fixture.target);
  const attemptTimes: number[] = [];
  fixture.mediaStore.put = async path => {
    attemptTimes.push(Date.now());
    throw new MediaStoreError(errorCode, `Simulated failure for path ${path}`);
  };

  /** Advances the timers and returns the second of each attempt, counted from this call. */
  async function recordAttempts(durationSeconds: number): Promise<number[]> {
    const startTime = Date.now();
    await jest.advanceTimersByTimeAsync(durationSeconds * 1000);
    return attemptTimes.splice(0).map(time => (time - startTime) / 1000);
  }

  const stopScheduler = startUploadScheduler(fixture.store, fixture.networkStatus);
  return { ...fixture, report, recordAttempts, stopScheduler };
}

it('doubles the delay from 1 s and caps it at 30 s', async () => {
  const { recordAttempts } = await startFailingUpload('unavailable');

  expect(await recordAttempts(130)).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 121]);
});

it('resets the backoff on reconnection', async () => {
  const { recordAttempts, networkStatus } = await startFailingUpload('unavailable');
  await recordAttempts(100);

  networkStatus.setOnline(true);

  expect(await recordAttempts(30)).toEqual([0, 1, 3, 7, 15]);
});

it('resets the backoff on Retry', async () => {
  const { recordAttempts, store } = await startFailingUpload('unavailable');
  await recordAttempts(100);

  store.dispatch(restartUploads());

  expect(await recordAttempts(30)).toEqual([0, 1, 3, 7, 15]);
});

it('attempts a refused item again only on Retry', async () => {
  const { recordAttempts, store } = await startFailingUpload('forbidden');
  expect(await recordAttempts(100)).toEqual([0]);

  store.dispatch(restartUploads());

  expect(await recordAttempts(100)).toEqual([0]);
});

it.each([
  { isOnline: true, expectedState: 'failed' },
  { isOnline: false, expectedState: 'pending' },
])(
  'shows an unreachable item as $expectedState when isOnline is $isOnline',
  async ({ isOnline, expectedState }) => {
    const { recordAttempts, networkStatus, store, report } =
      await startFailingUpload('unavailable');

    networkStatus.setOnline(isOnline);
    await recordAttempts(10);

    expect(selectUploadState(store.getState(), report.id)).toBe(expectedState);
  },
);

it('makes no attempt after it is stopped', async () => {
  const { recordAttempts, networkStatus, stopScheduler } = await startFailingUpload('unavailable');
  await recordAttempts(10);

  stopScheduler();
  networkStatus.setOnline(true);

  expect(await recordAttempts(100)).toEqual([]);
});

import { setDoc } from 'firebase/firestore';
import { restartUploads } from '../../src/features/outbox/data/outboxSlice';
import { waitUntil } from '../support/waitUntil';
import { createPhoneFixture, enqueueNewTarget } from './phoneFixture';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, setDoc: jest.fn(firestore.setDoc) };
});

// Firestore sends queued writes in order, so every duplicate would delay the reports behind it.
it('queues one write for an item, however often its upload is attempted offline', async () => {
  const { phone } = await createPhoneFixture();
  phone.disconnectNetwork();
  const { customer } = await enqueueNewTarget(phone);
  const countWrites = () =>
    jest.mocked(setDoc).mock.calls.filter(([reference]) => reference.id === customer.id).length;
  await waitUntil(countWrites);

  for (let attemptCount = 0; attemptCount < 20; attemptCount++) {
    phone.app.store.dispatch(restartUploads());
    await new Promise(setImmediate);
  }

  expect(countWrites()).toBe(1);
});

import { z } from 'zod';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createRecordStore } from './recordStore';

const noteSchema = z.object({ id: z.string(), text: z.string() });
const FIRST_NOTE = { id: 'first', text: 'One' };
const SECOND_NOTE = { id: 'second', text: 'Two' };

function createFixture() {
  const storage = createFakeKeyValueStorage();
  return { storage, store: createRecordStore(storage, 'notes/', noteSchema) };
}

it('loads the other records when storage fails to read one', async () => {
  const { storage, store } = createFixture();
  await store.saveRecords(FIRST_NOTE, SECOND_NOTE);
  const readError = new Error('Simulated read failure');
  jest.spyOn(storage, 'getMany').mockRejectedValue(readError);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(readError);

  expect(await store.loadRecords()).toEqual({ records: [SECOND_NOTE], unreadableCount: 1 });
});

it('applies a removal after a slow save that was requested before it', async () => {
  const { storage, store } = createFixture();
  const { setMany } = storage;
  storage.setMany = entries => new Promise(setImmediate).then(() => setMany(entries));

  await Promise.all([store.saveRecords(FIRST_NOTE), store.removeRecord(FIRST_NOTE.id)]);

  expect(storage.entries.size).toBe(0);
});

it('continues with the next write after a failed one', async () => {
  const { storage, store } = createFixture();
  storage.rejectWrites(key => key === 'notes/first');

  await Promise.allSettled([store.saveRecords(FIRST_NOTE), store.saveRecords(SECOND_NOTE)]);

  expect((await store.loadRecords()).records).toEqual([SECOND_NOTE]);
});

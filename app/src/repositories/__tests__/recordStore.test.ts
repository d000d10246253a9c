import { createMemoryKeyValueStore } from '@akin/test/app/memoryKeyValueStore';
import { z } from 'zod';

import { createRecordId, createRecordStore } from '../recordStore';

const NOTE_V1 = { name: 'note', schema: z.object({ text: z.string() }) };
const NOTE_V2 = {
  name: 'note',
  schema: z.object({ text: z.string(), isPinned: z.boolean() }),
  migrations: [(data: unknown) => ({ ...(data as object), isPinned: false })],
};

function openNotes() {
  const keyValueStore = createMemoryKeyValueStore();
  const recordStore = createRecordStore(keyValueStore);
  return {
    keyValueStore,
    recordStore,
    notes: recordStore.openRepository(NOTE_V1),
    newerNotes: recordStore.openRepository(NOTE_V2),
  };
}

it('lists ids newest first', async () => {
  const { notes } = openNotes();
  const ids = Array.from({ length: 20 }, createRecordId);
  await Promise.all(ids.map(id => notes.saveRecord(id, { text: id })));

  expect(await notes.listIds()).toEqual(ids.reverse());
});

it('migrates a record of an earlier version', async () => {
  const { notes, newerNotes } = openNotes();
  await notes.saveRecord('1', { text: 'Bridge' });

  expect(await newerNotes.getRecord('1')).toEqual({
    text: 'Bridge',
    isPinned: false,
  });
});

it('does not migrate a record of the current version', async () => {
  const { newerNotes } = openNotes();
  await newerNotes.saveRecord('1', { text: 'Bridge', isPinned: true });

  expect(await newerNotes.getRecord('1')).toEqual({
    text: 'Bridge',
    isPinned: true,
  });
});

it.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a wrong field type', '{"version":1,"data":{"text":7}}'],
  ['a later version', '{"version":2,"data":{"text":"Verse"}}'],
])('reads the other records when one has %s', async (_, text) => {
  const { keyValueStore, notes } = openNotes();
  await keyValueStore.setItem('note/1', text);
  await notes.saveRecord('2', { text: 'Bridge' });

  expect(await notes.getRecords(['1', '2'])).toEqual([{ text: 'Bridge' }]);
});

it('applies both of two concurrent updates', async () => {
  const { newerNotes } = openNotes();
  await newerNotes.saveRecord('1', { text: 'Bridge', isPinned: false });

  await Promise.all([
    newerNotes.updateRecord('1', { text: 'Verse' }),
    newerNotes.updateRecord('1', { isPinned: true }),
  ]);

  expect(await newerNotes.getRecord('1')).toEqual({
    text: 'Verse',
    isPinned: true,
  });
});

it('does not restore a deleted record by updating it', async () => {
  const { notes } = openNotes();
  await notes.saveRecord('1', { text: 'Bridge' });

  await Promise.all([
    notes.deleteRecords(['1']),
    notes.updateRecord('1', { text: 'Verse' }),
  ]);

  expect(await notes.listIds()).toEqual([]);
});

it('notifies subscribers when all records are deleted', async () => {
  const { notes, recordStore } = openNotes();
  await notes.saveRecord('1', { text: 'Bridge' });
  const listener = jest.fn();
  notes.subscribe(listener);

  await recordStore.deleteAllRecords();

  expect(listener).toHaveBeenCalledWith(new Map([['1', null]]));
});

import {FakeStorage} from 'dev/app/fakes/FakeStorage';
import {openEditStore} from './editStore';

test('drops a stored edit that no longer parses and keeps the others', async () => {
  const storage = new FakeStorage();
  const validEntry = {id: '2', userId: 'user', edit: {kind: 'deleteLocation', locationId: 'home'}};
  const invalidEntry = {
    id: '1',
    userId: 'user',
    edit: {kind: 'updatePreferences', update: {enableTypeCodes: ['retired']}},
  };
  await (await openEditStore(storage)).saveState({queue: [invalidEntry, validEntry]});
  expect((await openEditStore(storage)).getState().queue).toEqual([validEntry]);
});

test('rejects, instead of starting with an empty queue, when storage cannot be read', async () => {
  await expect(openEditStore({getItem: () => Promise.reject(new Error('I/O error'))})).rejects.toThrow('I/O error');
});

import { openTable } from '@/storage/table';

let storage, table, onChange;
beforeEach(() => {
  storage = { getAllKeys: () => [], set: jest.fn(), remove: jest.fn() };
  table = openTable(storage, 'client');
  table.write([['first', 'Norvik']]);
  onChange = jest.fn();
  table.store.subscribe(onChange);
});

test('a write of several rows tells the screens once', () => {
  table.write(Object.entries({ first: 'Norvik AS', second: 'Alder' }));

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('removing a row that was never held tells them nothing', () => {
  table.write([['second', null]]);

  expect(onChange).not.toHaveBeenCalled();
});

test('a row that could not be stored is not shown', () => {
  storage.set.mockImplementation(() => {
    throw new Error('No room');
  });

  expect(() => table.write([['second', 'Alder']])).toThrow('No room');
  expect(table.all()).toEqual(['Norvik']);
});

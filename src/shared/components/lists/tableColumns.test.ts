import { sortByColumn, type TableColumn } from './tableColumns';

type Value = string | number | null;

const COLUMNS: TableColumn<Value>[] = [{ key: 'value', header: 'Value', getValue: value => value }];

function sortValues(values: Value[], direction: 'asc' | 'desc' = 'asc'): Value[] {
  return sortByColumn(values, COLUMNS, { key: 'value', direction });
}

it('ignores case and accents', () => {
  expect(sortValues(['Zeder', 'Ärzte', 'bar'])).toEqual(['Ärzte', 'bar', 'Zeder']);
});

it('orders digits within text by value', () => {
  expect(sortValues(['M-10', 'M-2'])).toEqual(['M-2', 'M-10']);
});

it.each(['asc', 'desc'] as const)('puts empty values last in direction %s', direction => {
  expect(sortValues([1, null, 2], direction).at(-1)).toBeNull();
});

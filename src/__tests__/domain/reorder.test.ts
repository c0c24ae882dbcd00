import { reorderSubset } from '../../domain/reorder';

it('keeps the index of each id outside the subset', () => {
  expect(reorderSubset(['a', 'b', 'c', 'd'], ['c', 'a'])).toEqual([
    'c',
    'b',
    'a',
    'd',
  ]);
});

it('ignores a subset id that no longer exists', () => {
  expect(reorderSubset(['a', 'b'], ['b', 'deleted', 'a'])).toEqual(['b', 'a']);
});

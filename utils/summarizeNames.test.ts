import {summarizeNames} from './summarizeNames';

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D'], 'A, B and 2 more'],
])('summarizes %j as "%s"', (names, expected) => {
  expect(summarizeNames(names)).toBe(expected);
});

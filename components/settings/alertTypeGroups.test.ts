import {ALERT_TYPES} from '@hail/common/alertCatalog';
import {findAlertTypeGroups} from './alertTypeGroups';

function findTypeNames(query) {
  return findAlertTypeGroups(query).flatMap(group => group.types.map(type => type.name));
}

test('returns every type for a blank query', () => {
  expect(findTypeNames('  ')).toHaveLength(ALERT_TYPES.length);
});

test('ignores letter case, word order and extra spaces', () => {
  expect(findTypeNames(' WATCH  torn ')).toEqual(['Tornado Watch']);
});

test('lists the default types of a category first', () => {
  expect(findTypeNames('flash flood')).toEqual(['Flash Flood Warning', 'Flash Flood Statement', 'Flash Flood Watch']);
});

test('matches the category title when no type name matches', () => {
  expect(findTypeNames('tornadoes')).toEqual(['Tornado Warning', 'Tornado Watch']);
});

test('returns no group when nothing matches', () => {
  expect(findAlertTypeGroups('(.*')).toEqual([]);
});

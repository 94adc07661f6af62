import {buildId, buildLocation, buildLocations} from 'dev/app/testing/builders';
import {DENVER, NORMAN} from 'dev/testing/positions';
import {applyLocationEdits} from './applyEdits';

const HOME = buildLocation({hailRisk: 'imminent'});

test('a renamed location keeps its weather', () => {
  const edit = {kind: 'updateLocation', location: {id: HOME.id, name: 'Farm', ...NORMAN}};
  expect(applyLocationEdits([HOME], [edit])).toEqual([{...HOME, name: 'Farm', isMonitored: true}]);
});

test('a moved location loses the weather of its previous position', () => {
  const location = {id: HOME.id, name: 'Home', ...DENVER};
  expect(applyLocationEdits([HOME], [{kind: 'updateLocation', location}])).toEqual([{...location, isMonitored: false}]);
});

test('an update does not restore a location that the server no longer has', () => {
  expect(applyLocationEdits([], [{kind: 'updateLocation', location: HOME}])).toEqual([]);
});

test('a reorder ignores unknown ids and puts unlisted locations last', () => {
  const edit = {kind: 'reorderLocations', locationIds: [buildId(3), buildId(9), buildId(1)]};
  expect(applyLocationEdits(buildLocations(3), [edit]).map(({id}) => id)).toEqual([3, 1, 2].map(buildId));
});

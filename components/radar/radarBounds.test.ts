import {framePositions} from 'components/map/bounds';
import {buildAlert, buildId, buildLocation} from 'dev/app/testing/builders';
import {computeRadarBounds} from './radarBounds';

const home = buildLocation();
const cabin = buildLocation({id: buildId(2), lat: 45, lon: -110});

test('frames the polygon of an alert that is identified by an earlier message id', () => {
  const alert = buildAlert({id: 'update', messageIds: ['original', 'update']});

  const bounds = computeRadarBounds({alertId: 'original'}, [home, cabin], [alert]);

  // The polygon extends 0.2 degrees from home, and the margin of 15 km is 0.135 degrees.
  expect(bounds).toMatchObject({south: expect.closeTo(home.lat - 0.335), north: expect.closeTo(home.lat + 0.335)});
});

test('frames the affected locations of an alert without a polygon', () => {
  const alert = buildAlert({geometry: null, locationIds: [cabin.id]});

  expect(computeRadarBounds({alertId: alert.id}, [home, cabin], [alert])).toEqual(framePositions([cabin], 60));
});

test('frames every location when the target no longer exists', () => {
  expect(computeRadarBounds({locationId: buildId(3)}, [home, cabin], [])).toEqual(framePositions([home, cabin], 60));
});

import {PNG} from 'pngjs';
import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildRadarCapabilities} from '@hail/dev/noaa/FakeRadar';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {TEST_START_TIME} from '@hail/dev/testing/testServer';
import {pollRadar} from './jobs';
import {createTileCache} from './tileCache';

const FRAME_TIME_MS = TEST_START_TIME.getTime();
const NORMAN_TILE = '7/29/50';
const ANCHORAGE_TILE = '7/10/36';
const LONDON_TILE = '7/63/42';
const SMALL_PNG = PNG.sync.write(new PNG({width: 1, height: 1}));

function requestTile({api}, tile = NORMAN_TILE, timeMs = FRAME_TIME_MS) {
  return api.inject(`/radar/tiles/${timeMs}/${tile}.png`);
}

function listMapQueries({noaa}) {
  return noaa.requestedUrls
    .map(url => Object.fromEntries(new URL(url, noaa.url).searchParams))
    .filter(query => query.request === 'GetMap');
}

function hasVisiblePixels(response) {
  return PNG.sync.read(response.rawPayload).data.some((value, index) => index % 4 === 3 && value > 0);
}

test('serves the echoes of a storm without a session', async ({server}) => {
  server.noaa.probSevere.addStorm({target: NORMAN});
  await pollRadar(server.context);

  const response = await requestTile(server, NORMAN_TILE, server.noaa.radar.listScanTimes().at(-1).getTime());

  expect(hasVisiblePixels(response)).toBe(true);
});

test('lets a CDN cache a tile and another origin show it', async ({server}) => {
  await pollRadar(server.context);

  expect((await requestTile(server)).headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': 'public, max-age=7200, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('makes one NOAA request for concurrent and repeated requests of a tile', async ({server}) => {
  await pollRadar(server.context);

  await Promise.all(Array.from({length: 20}, () => requestTile(server)));
  await requestTile(server);

  expect(listMapQueries(server)).toHaveLength(1);
});

test('evicts a tile when the cache is full', async ({server}) => {
  await pollRadar(server.context);
  server.noaa.overrides.set('/geoserver/ows', {status: 200, body: SMALL_PNG});
  const cacheOfOneTile = createTileCache(server.context, 2000);

  for (const x of [29, 29, 30, 29]) {
    await cacheOfOneTile.getImage({timeMs: FRAME_TIME_MS, z: 7, x, y: 50});
  }

  expect(listMapQueries(server)).toHaveLength(3);
});

test('serves a frame that another process polled', async ({startServer}) => {
  const [first, second] = [await startServer(), await startServer()];
  await requestTile(second);

  await pollRadar(first.context);

  expect((await requestTile(second)).statusCode).toBe(200);
});

test("requests a tile of Alaska with that region's layer and scan time", async ({server}) => {
  const scanTime = new Date(FRAME_TIME_MS - MINUTE_MS);
  server.noaa.overrides.set('/geoserver/alaska', {status: 200, body: buildRadarCapabilities([scanTime])});
  await pollRadar(server.context);

  await requestTile(server, ANCHORAGE_TILE);

  expect(listMapQueries(server)).toMatchObject([{layers: 'alaska:alaska_bref_qcd', time: scanTime.toISOString()}]);
});

test('returns 503 for a tile whose only region has no scan for the frame', async ({server}) => {
  server.noaa.overrides.set('/geoserver/alaska', {status: 404});
  await pollRadar(server.context);

  expect((await requestTile(server, ANCHORAGE_TILE)).statusCode).toBe(503);
});

test('draws the other regions of a tile when one has no scan', async ({server}) => {
  server.noaa.overrides.set('/geoserver/carib', {status: 404});
  await pollRadar(server.context);

  await requestTile(server, '4/4/6');

  expect(listMapQueries(server)).toMatchObject([{layers: 'conus:conus_bref_qcd'}]);
});

test('serves a transparent tile outside all regions without a NOAA request', async ({server}) => {
  await pollRadar(server.context);

  expect(hasVisiblePixels(await requestTile(server, LONDON_TILE))).toBe(false);
  expect(listMapQueries(server)).toEqual([]);
});

test('returns 404 for a scan time that is not a frame', async ({server}) => {
  await pollRadar(server.context);

  expect((await requestTile(server, NORMAN_TILE, FRAME_TIME_MS - 6 * MINUTE_MS)).statusCode).toBe(404);
});

test('serves a scan that was the newest one in the previous frame list', async ({server}) => {
  await pollRadar(server.context);

  expect((await requestTile(server, NORMAN_TILE, FRAME_TIME_MS - 2 * MINUTE_MS)).statusCode).toBe(200);
});

test('returns 404 for a stored frame that NOAA no longer retains', async ({server}) => {
  await pollRadar(server.context);
  server.clock.advance(119 * MINUTE_MS);

  expect((await requestTile(server)).statusCode).toBe(404);
});

test.for(['10/234/404', '-1/0/0', '2/4/0', '2/0/4', '2.5/0/0', '02/0/0', 'a/b/c'])(
  'returns 400 for the tile %s',
  async (tile, {server}) => {
    expect((await requestTile(server, tile)).statusCode).toBe(400);
  },
);

test.for([
  ['an error status', {status: 403}],
  ['an XML exception with status 200', {status: 200, body: '<ServiceExceptionReport/>'}],
  ['a truncated PNG', {status: 200, body: SMALL_PNG.subarray(0, -4)}],
  ['a PNG followed by an error message', {status: 200, body: Buffer.concat([SMALL_PNG, Buffer.from('Error')])}],
  [
    'a blank PNG with a warning that the scan is missing',
    {status: 200, body: SMALL_PNG, headers: {warning: '99 No nearest value found on conus:conus_bref_qcd: time'}},
  ],
])('returns an uncacheable 503 when NOAA responds with %s', async ([, response], {server}) => {
  await pollRadar(server.context);
  server.noaa.overrides.set('/geoserver/ows', response);

  expect(await requestTile(server)).toMatchObject({statusCode: 503, headers: {'cache-control': 'no-store'}});
});

test('repeats the NOAA request after a failure', async ({server}) => {
  await pollRadar(server.context);
  server.noaa.overrides.set('/geoserver/ows', {status: 403});
  await requestTile(server);

  server.noaa.overrides.clear();

  expect((await requestTile(server)).statusCode).toBe(200);
});

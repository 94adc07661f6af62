import {addDays} from 'date-fns';
import {expect} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {buildRadarCapabilities} from '@hail/dev/noaa/FakeRadar';
import {ANCHORAGE, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {pollRadar} from './jobs';

async function fetchFrameList(server) {
  return (await server.createAccount()).fetchJson('GET', '/radar/frames');
}

function overrideScanTimes({noaa}, scanTimes) {
  noaa.overrides.set('/geoserver/conus', {status: 200, body: buildRadarCapabilities(scanTimes)});
}

test('lists 12 frames, oldest first, with tile templates under PUBLIC_URL', async ({server}) => {
  await pollRadar(server.context);

  const {frames} = await fetchFrameList(server);

  expect(frames).toHaveLength(12);
  expect(frames[0].time).toBe('2027-05-20T18:10:00.000Z');
  expect(frames[11]).toEqual({
    time: '2027-05-20T20:00:00.000Z',
    tileUrlTemplate: `https://hail.example/radar/tiles/${server.clock.now.getTime()}/{z}/{x}/{y}.png`,
  });
});

test('moves only the last frame when another process polls newer scans', async ({startServer}) => {
  const [first, second] = [await startServer(), await startServer()];
  await pollRadar(first.context);
  const earlierFrames = (await fetchFrameList(first)).frames.slice(0, -1);
  second.clock.advance(4 * MINUTE_MS);

  await pollRadar(second.context);

  expect((await fetchFrameList(second)).frames).toMatchObject([
    ...earlierFrames,
    {time: second.clock.now.toISOString()},
  ]);
});

test('omits a frame that NOAA will drop within 2 minutes', async ({server}) => {
  await pollRadar(server.context);
  server.clock.advance(7 * MINUTE_MS);

  expect((await fetchFrameList(server)).frames[0].time).toBe('2027-05-20T18:20:00.000Z');
});

test('is empty and stale before the first poll', async ({server}) => {
  expect(await fetchFrameList(server)).toEqual({frames: [], isStale: true});
});

test('is empty and stale after a 2-hour outage', async ({server}) => {
  await pollRadar(server.context);
  server.clock.advance(2 * HOUR_MS);

  expect(await fetchFrameList(server)).toEqual({frames: [], isStale: true});
});

test('is stale when NOAA has listed no new scan for 30 minutes', async ({server}) => {
  overrideScanTimes(server, server.noaa.radar.listScanTimes());
  server.clock.advance(30 * MINUTE_MS);

  await pollRadar(server.context);

  expect((await fetchFrameList(server)).isStale).toBe(true);
});

test('keeps the frames when NOAA returns a list older than the stored one', async ({server}) => {
  await pollRadar(server.context);
  overrideScanTimes(server, server.noaa.radar.listScanTimes().slice(0, 30));

  await expect(pollRadar(server.context)).rejects.toThrow('list no current scan');

  expect((await fetchFrameList(server)).frames).toHaveLength(12);
});

test('ignores a scan time in the future', async ({server}) => {
  overrideScanTimes(server, [server.clock.now, addDays(server.clock.now, 1)]);

  await pollRadar(server.context);

  expect((await fetchFrameList(server)).frames).toMatchObject([{time: server.clock.now.toISOString()}]);
});

test.for([
  {name: 'Anchorage', position: ANCHORAGE, isStale: true},
  {name: 'Norman', position: NORMAN, isStale: false},
])('while Alaska has no scans, isStale is $isStale for a user in $name', async ({position, isStale}, {server}) => {
  const account = await server.createAccount();
  await account.addLocation(position);
  server.noaa.overrides.set('/geoserver/alaska', {status: 404});

  await pollRadar(server.context);

  expect(await account.fetchJson('GET', '/radar/frames')).toMatchObject({isStale});
});

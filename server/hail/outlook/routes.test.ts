import {PNG} from 'pngjs';
import {expect} from 'vitest';

import {DAY_MS, MINUTE_MS, STALE_AFTER_MS} from '@hail/common/durations';
import {test} from '@hail/dev/testing/serverTest';
import {pollOutlookImage} from './pollOutlookImage';

const IMAGE_PATH = '/products/outlook/day1probotlk';
const SECOND_IMAGE = PNG.sync.write(new PNG({width: 2, height: 2}));

const fetchHailOutlook = async server => (await server.api.inject('/hail-outlook')).json();

/** Stores a first image and returns its HailOutlook. SPC then issues an outlook with SECOND_IMAGE after `delayMs`. */
async function setUpSecondIssuance(server, delayMs = MINUTE_MS) {
  await pollOutlookImage(server.context);
  const firstOutlook = await fetchHailOutlook(server);
  server.clock.advance(delayMs);
  server.noaa.spc.issueOutlooks([]);
  server.noaa.spc.drawImage = () => SECOND_IMAGE;
  return firstOutlook;
}

test('returns 404 before the first image is fetched', async ({server}) => {
  expect((await server.api.inject('/hail-outlook')).statusCode).toBe(404);
});

test('returns the newest issue time and an image URL of ours without a session', async ({server}) => {
  await setUpSecondIssuance(server);

  await pollOutlookImage(server.context);

  expect(await fetchHailOutlook(server)).toEqual({
    imageUrl: expect.stringMatching(/^https:\/\/hail\.example\/hail-outlook\/images\/\w+\.png$/),
    issuedAt: server.clock.now.toISOString(),
    fetchedAt: server.clock.now.toISOString(),
    isStale: false,
  });
});

test('serves the image without a session, for caches and other origins', async ({server}) => {
  await setUpSecondIssuance(server);
  await pollOutlookImage(server.context);

  const response = await server.api.inject((await fetchHailOutlook(server)).imageUrl);

  expect(response.rawPayload).toEqual(SECOND_IMAGE);
  expect(response.headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': 'public, max-age=86400, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test.for([
  {delayMs: DAY_MS, expectedStatus: 200},
  {delayMs: DAY_MS + MINUTE_MS, expectedStatus: 404},
])('returns $expectedStatus for an image replaced after $delayMs ms', async ({delayMs, expectedStatus}, {server}) => {
  const {imageUrl} = await setUpSecondIssuance(server, delayMs);

  await pollOutlookImage(server.context);

  expect((await server.api.inject(imageUrl)).statusCode).toBe(expectedStatus);
});

test('returns 400 for an image name that is not a SHA-256 digest', async ({server}) => {
  expect((await server.api.inject('/hail-outlook/images/latest.png')).statusCode).toBe(400);
});

test('keeps the previous image and issue time while SPC serves an image older than the new outlook', async ({
  server,
}) => {
  const firstOutlook = await setUpSecondIssuance(server);
  const headers = {'last-modified': 'Wed, 19 May 2027 20:08:00 GMT'};
  server.noaa.overrides.set(IMAGE_PATH, {status: 200, body: SECOND_IMAGE, headers});

  await pollOutlookImage(server.context);

  expect(await fetchHailOutlook(server)).toEqual(firstOutlook);
});

test.for([
  {name: 'an HTML page', body: '<html></html>', expectedError: 'not a complete PNG'},
  {name: 'a truncated image', body: SECOND_IMAGE.subarray(0, 30), expectedError: 'not a complete PNG'},
  {name: 'an undated image', body: SECOND_IMAGE, expectedError: 'Last-Modified'},
])('keeps the previous image and marks it stale after 30 minutes of $name', async ({body, expectedError}, {server}) => {
  const firstOutlook = await setUpSecondIssuance(server, STALE_AFTER_MS);
  server.noaa.overrides.set(IMAGE_PATH, {status: 200, body});

  await expect(pollOutlookImage(server.context)).rejects.toThrow(expectedError);

  expect(await fetchHailOutlook(server)).toEqual({...firstOutlook, isStale: true});
});

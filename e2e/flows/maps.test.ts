import {MINUTE_MS} from '@hail/common/durations';
import {expect, test} from '../browser/flowTest';
import {getButton, getTab} from '../browser/locators';

/** Runs in the page. Returns a set that receives the time of each radar frame that `map` shows from now on. */
function recordFrameTimes(map) {
  const timesMs = new Set();
  new MutationObserver(() => {
    const layer = map.querySelector('[data-testid^="radar-layer-"]:not([opacity="0"])');
    timesMs.add(Date.parse(layer.dataset.testid.replace('radar-layer-', '')));
  }).observe(map, {subtree: true, attributeFilter: ['opacity']});
  return timesMs;
}

test('acceptance check 8: plays 2 hours of radar frames on the hybrid map', async ({page, openApp}) => {
  await openApp('owner');
  await getTab(page, 'Radar').click();
  await page.getByRole('radio', {name: 'Hybrid'}).click();
  const frameCount = Number(await page.getByRole('slider').getAttribute('aria-valuemax')) + 1;
  const recording = await page.getByTestId('map-style-hybrid').evaluateHandle(recordFrameTimes);

  await getButton(page, 'Play').click();

  await expect.poll(() => recording.evaluate(timesMs => timesMs.size)).toBe(frameCount);
  const timesMs = await recording.evaluate(timesMs => [...timesMs]);
  const offsetsMinutes = timesMs.map(timeMs => (timeMs - timesMs[0]) / MINUTE_MS);
  // NOAA keeps 118 minutes of scans, which gives 11 or 12 frames.
  expect(offsetsMinutes.slice(0, 11)).toEqual([0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100]);
});

test('loads the hail outlook image without a session', async ({page, openApp}) => {
  await openApp();

  await getButton(page, /hail outlook/).click();

  await expect(page.getByAltText(/chance of hail/)).toHaveJSProperty('naturalWidth', 1630);
});

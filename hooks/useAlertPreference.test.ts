import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {runAndSettle} from 'dev/app/testing/time';
import {useAlertPreference} from './useAlertPreference';
import {useUpdateAlertPreferences} from './useUpdateAlertPreferences';

/** `renderedValues` holds the sensitivity of each render after the launch. */
async function launchApp() {
  const renderedValues = [];
  const app = await launchDataLayer(createTestPhone(), function useHooks() {
    renderedValues.push(useAlertPreference(preferences => preferences.hailSensitivity));
    return useUpdateAlertPreferences();
  });
  renderedValues.length = 0;
  return {...app, renderedValues, applyUpdates: updates => runAndSettle(() => updates.forEach(app.getHooks()))};
}

test('renders once for a change, from the edit through its confirmation', async () => {
  const app = await launchApp();
  await app.applyUpdates([{hailSensitivity: 'high'}]);
  expect(app.renderedValues).toEqual(['high']);
});

test('does not render for a change to another value', async () => {
  const app = await launchApp();
  await app.applyUpdates([{earlyHailEnabled: false}]);
  expect(app.renderedValues).toEqual([]);
});

test('keeps all of several changes made before the first response', async () => {
  const app = await launchApp();
  await app.applyUpdates([
    {enabledTypeCodes: ['tornado-watch']},
    {enableTypeCodes: ['frost-advisory']},
    {enableTypeCodes: ['wind-advisory']},
    {disableTypeCodes: ['frost-advisory']},
  ]);
  expect(app.api.state.preferences.enabledTypeCodes).toEqual(['tornado-watch', 'wind-advisory']);
});

import {addHours} from 'date-fns';

import type {Position} from '@hail/common/schemas/primitives';
import {loadLocations} from '@hail/server/locations/locationStore';
import type {Scenario} from '../control/schemas';
import type {FakeNoaa} from '../noaa/fakeNoaa';
import {buildOutlookAreas} from '../noaa/outlookResponse';
import {runCycle} from '../runJobs';
import {NORMAN} from '../testing/positions';
import type {DevContext} from './devContext';
import {buildHailWarning, buildThunderstormWatch, buildTornadoWarning} from './scenarioAlerts';
import {findSignedInUserId} from './testLogins';

/** A storm that shows on the radar but stays below every sensitivity, so that only the warning is pushed. */
const WARNED_STORM = {arrivalMinutes: 5, hailProb: 5};

function issueOutlooks(noaa: FakeNoaa, center: Position, firstDayProbability: number): void {
  noaa.spc.issueOutlooks([
    ...buildOutlookAreas(center, firstDayProbability),
    ...buildOutlookAreas(center, 5, 2),
    ...buildOutlookAreas(center, 15, 4),
  ]);
}

/** Each scenario is applied on top of `calm`. */
const SCENARIOS: Record<Scenario, (noaa: FakeNoaa, target: Position, now: Date) => void> = {
  calm: (noaa, target) => {
    noaa.alerts.features = [];
    noaa.forecasts.thunderstorms = [];
    noaa.probSevere.clearStorms();
    issueOutlooks(noaa, target, 15);
  },
  tornadoWarning: (noaa, target, now) => {
    noaa.alerts.features = [buildTornadoWarning(now, target)];
    noaa.probSevere.addStorm({target, ...WARNED_STORM});
  },
  hailWarning: (noaa, target, now) => {
    noaa.alerts.features = [buildHailWarning(now, target)];
    noaa.probSevere.addStorm({target, ...WARNED_STORM});
  },
  thunderstormWatch: (noaa, target, now) => {
    noaa.alerts.features = [buildThunderstormWatch(now, target)];
  },
  hailForecast: (noaa, target, now) => {
    noaa.forecasts.thunderstorms = [{startsAt: now, endsAt: addHours(now, 4), probability: 70}];
    issueOutlooks(noaa, target, 45);
  },
  approachingStorm: (noaa, target) => noaa.probSevere.addStorm({target}),
};

/** Returns the first location of the signed-in account, or else the sample owner's home. */
async function findTarget(dev: DevContext): Promise<Position> {
  const userId = await findSignedInUserId(dev);
  const locations = userId === undefined ? [] : await loadLocations(dev.context.database, userId);
  return locations[0] ?? NORMAN;
}

/** Expires the cached forecasts and runs a cycle, so that a change at the fake NOAA shows everywhere at once. */
export async function refreshWeather({context, device}: DevContext): Promise<void> {
  await context.database.updateTable('gridpoints').set({refreshDueAt: context.getNow()}).execute();
  await runCycle(context);
  device.enqueueEvent({type: 'resume'});
}

/** Stops earlier pushes from counting for the 3-hour rule, so that a suppressed rise of the hail risk is sent now. */
export async function clearHailHistory(dev: DevContext): Promise<void> {
  await dev.context.database.updateTable('deliveries').set({hailRisk: null, hailSource: null}).execute();
  await refreshWeather(dev);
}

/** Replaces the weather of the fake NOAA and runs a cycle. */
export async function startScenario(dev: DevContext, scenario: Scenario): Promise<void> {
  const {context, noaa} = dev;
  const target = await findTarget(dev);
  const now = context.getNow();
  SCENARIOS.calm(noaa, target, now);
  SCENARIOS[scenario](noaa, target, now);
  dev.scenario = scenario;
  await refreshWeather(dev);
}

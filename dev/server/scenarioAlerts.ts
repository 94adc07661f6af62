import type {Position} from '@hail/common/schemas/primitives';
import {buildAlertFeature, type AlertFeature} from '../noaa/alertFeature';
import {getFakeZoneUrls} from '../noaa/pointResponse';
import {buildSquare} from '../testing/positions';

// These texts have hard line breaks, as NWS texts do.

const TORNADO_DESCRIPTION = `The National Weather Service has issued a

* Tornado Warning for...
The central part of the county...

* A severe thunderstorm capable of producing a tornado was located
6 miles to the southwest, moving northeast at 35 mph.

HAZARD...Tornado and quarter size hail.

SOURCE...Radar indicated rotation.

IMPACT...Flying debris will endanger anyone outdoors. Expect damage
to roofs, windows, trees and vehicles.`;

const TORNADO_INSTRUCTION = `TAKE COVER NOW! Go to a basement or a room without windows on the
lowest floor. Leave vehicles and mobile homes for the nearest sturdy
building.`;

const HAIL_DESCRIPTION = `The National Weather Service has issued a

* Severe Thunderstorm Warning for...
The northern and central parts of the county...

* A severe thunderstorm was located 6 miles to the southwest, moving
northeast at 35 mph.

HAZARD...Golf ball size hail and 60 mph wind gusts.

SOURCE...Radar indicated.

IMPACT...Hail will injure people and animals outdoors, and damage
roofs, windows and vehicles.`;

const WATCH_DESCRIPTION = `The National Weather Service has issued a Severe Thunderstorm Watch
for this county. Storms with large hail and damaging wind are
possible during the next 6 hours.`;

export function buildTornadoWarning(now: Date, center: Position): AlertFeature {
  return buildAlertFeature(now, {
    event: 'Tornado Warning',
    geometry: buildSquare(center),
    description: TORNADO_DESCRIPTION,
    instruction: TORNADO_INSTRUCTION,
    parameters: {maxHailSize: ['1.00']},
  });
}

export function buildHailWarning(now: Date, center: Position): AlertFeature {
  return buildAlertFeature(now, {
    event: 'Severe Thunderstorm Warning',
    geometry: buildSquare(center, 0.15),
    description: HAIL_DESCRIPTION,
    instruction: 'Stay inside a sturdy building and away from windows until the\nstorm has passed.',
    parameters: {maxHailSize: ['1.75'], thunderstormDamageThreat: ['CONSIDERABLE']},
  });
}

export function buildThunderstormWatch(now: Date, center: Position): AlertFeature {
  return buildAlertFeature(now, {
    event: 'Severe Thunderstorm Watch',
    affectedZones: [getFakeZoneUrls(center).county],
    description: WATCH_DESCRIPTION,
    durationMinutes: 6 * 60,
  });
}

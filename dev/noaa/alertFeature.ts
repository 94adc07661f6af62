import {randomBytes} from 'node:crypto';

import {addMinutes} from 'date-fns';

import type {AreaGeometry} from '@hail/common/schemas/primitives';

/** The `properties` of a feature of api.weather.gov/alerts/active. */
export interface AlertProperties {
  id: string;
  status: string;
  messageType: string;
  event: string;
  severity: string;
  urgency: string;
  headline: string | null;
  description: string | null;
  instruction: string | null;
  sent: string;
  effective: string | null;
  onset: string | null;
  expires: string;
  ends: string | null;
  affectedZones: string[];
  geocode: {SAME?: string[]};
  references: {identifier: string}[];
  parameters: Record<string, string[] | undefined>;
}

export interface AlertFeature {
  id: string;
  type: 'Feature';
  geometry: AreaGeometry | null;
  properties: AlertProperties;
}

export interface AlertFeatureOptions extends Partial<AlertProperties> {
  geometry?: AreaGeometry | null;
  durationMinutes?: number;
}

const VTEC_CODE_BY_EVENT: Record<string, string> = {
  'Severe Thunderstorm Warning': 'SV.W',
  'Severe Thunderstorm Watch': 'SV.A',
  'Tornado Warning': 'TO.W',
  'Tornado Watch': 'TO.A',
  'Flash Flood Warning': 'FF.W',
  'Flood Warning': 'FL.W',
  'Winter Storm Warning': 'WS.W',
  'Heat Advisory': 'HT.Y',
};

// Starts from the clock, so that a restarted process does not reuse the numbers in a development database.
let lastEventNumber = Math.floor(Date.now() / 1000);

/** Returns the `parameters` of a new event: a VTEC string with a new number, for the events that have one. */
function buildVtecParameters(event: string): AlertProperties['parameters'] {
  const code = VTEC_CODE_BY_EVENT[event];
  const eventNumber = String(++lastEventNumber % 10_000).padStart(4, '0');
  return code === undefined ? {} : {VTEC: [`/O.NEW.KOUN.${code}.${eventNumber}.000000T0000Z-000000T0000Z/`]};
}

/** Builds the first message of a new event. The default is a 45-minute Tornado Warning without an area. */
export function buildAlertFeature(now: Date, options: AlertFeatureOptions = {}): AlertFeature {
  const {geometry = null, durationMinutes = 45, event = 'Tornado Warning', parameters, ...overrides} = options;
  const id = overrides.id ?? `urn:oid:2.49.0.1.840.0.${randomBytes(20).toString('hex')}.001.1`;
  const start = now.toISOString();
  const end = addMinutes(now, durationMinutes).toISOString();
  return {
    id: `https://api.weather.gov/alerts/${id}`,
    type: 'Feature',
    geometry,
    properties: {
      id,
      status: 'Actual',
      messageType: 'Alert',
      event,
      severity: event.startsWith('Tornado') ? 'Extreme' : 'Severe',
      urgency: event.endsWith('Warning') ? 'Immediate' : 'Future',
      headline: `${event} issued by the National Weather Service`,
      description: `The National Weather Service has issued a\n${event} for this area.`,
      instruction: null,
      sent: start,
      effective: start,
      onset: start,
      expires: end,
      ends: end,
      affectedZones: [],
      geocode: {},
      references: [],
      parameters: {...buildVtecParameters(event), ...parameters},
      ...overrides,
    },
  };
}

/** Builds the next message of the event of `previous`, with a new id. `vtecAction` defaults to CON. */
export function buildAlertUpdate(
  now: Date,
  previous: AlertFeature,
  {vtecAction = 'CON', ...options}: AlertFeatureOptions & {vtecAction?: string} = {},
): AlertFeature {
  const {id, sent, references, parameters, ...unchanged} = previous.properties;
  return buildAlertFeature(now, {
    ...unchanged,
    geometry: previous.geometry,
    messageType: 'Update',
    references: [...references, {identifier: id}],
    ...options,
    parameters: {
      ...parameters,
      VTEC: parameters.VTEC?.map(vtec => vtec.replace(/^\/O\.\w+/, `/O.${vtecAction}`)),
      ...options.parameters,
    },
  });
}

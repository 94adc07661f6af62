import {NWS_EVENTS_BY_CATEGORY} from './nwsEvents';

export const ALERT_CATEGORIES = ['hail', 'tornado', 'thunderstorm', 'severe', 'flood', 'wind'] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export interface AlertType {
  code: string;
  name: string;
  category: AlertCategory;
  isDefault: boolean;
}

/** A type that any alert has when its `maxHailSize` is at least `minSizeIn`. */
interface HailAlertType extends AlertType {
  minSizeIn: number;
}

export const HAIL_ALERT_TYPES: HailAlertType[] = [
  {code: 'hail-any-size', name: 'Hail of any size', category: 'hail', isDefault: false, minSizeIn: 0},
  {code: 'hail-marble', name: 'Marble size hail or larger', category: 'hail', isDefault: true, minSizeIn: 0.5},
  {code: 'hail-quarter', name: 'Quarter size hail or larger', category: 'hail', isDefault: true, minSizeIn: 1},
  {code: 'hail-golf-ball', name: 'Golf ball size hail or larger', category: 'hail', isDefault: true, minSizeIn: 1.75},
  {code: 'hail-baseball', name: 'Baseball size hail or larger', category: 'hail', isDefault: true, minSizeIn: 2.75},
];

/** The type of every event that the catalog does not list. */
export const OTHER_EMERGENCY_TYPE: AlertType = {
  code: 'other-emergency',
  name: 'Other emergency',
  category: 'severe',
  isDefault: false,
};

const DEFAULT_EVENTS = [
  'Tornado Warning',
  'Tornado Watch',
  'Severe Thunderstorm Warning',
  'Severe Thunderstorm Watch',
  'Flash Flood Warning',
  'Flood Warning',
  'Storm Surge Warning',
  'Extreme Wind Warning',
  'High Wind Warning',
  'Dust Storm Warning',
  'Hurricane Warning',
  'Tropical Storm Warning',
  'Blizzard Warning',
  'Ice Storm Warning',
  'Winter Storm Warning',
  'Snow Squall Warning',
];

const EMERGENCY_TYPE_CODES = ['evacuation-immediate', 'civil-emergency-message', OTHER_EMERGENCY_TYPE.code];

function convertToCode(event: string): string {
  return event.trim().toLowerCase().replace(/\s+/g, '-');
}

function listCategoryTypes(category: AlertCategory): AlertType[] {
  if (category === 'hail') {
    return HAIL_ALERT_TYPES;
  }
  const types = NWS_EVENTS_BY_CATEGORY[category].map(name => ({
    code: convertToCode(name),
    name,
    category,
    isDefault: DEFAULT_EVENTS.includes(name),
  }));
  return category === OTHER_EMERGENCY_TYPE.category ? [...types, OTHER_EMERGENCY_TYPE] : types;
}

export const ALERT_TYPES: AlertType[] = ALERT_CATEGORIES.flatMap(listCategoryTypes);
export const DEFAULT_TYPE_CODES: string[] = ALERT_TYPES.filter(type => type.isDefault).map(type => type.code);

const TYPE_CODES = new Set(ALERT_TYPES.map(type => type.code));

export function isAlertTypeCode(code: string): boolean {
  return TYPE_CODES.has(code);
}

export function getEventTypeCode(event: string): string {
  const code = convertToCode(event);
  return isAlertTypeCode(code) ? code : OTHER_EMERGENCY_TYPE.code;
}

/** Returns the hail types of an alert that forecasts hail. A `sizeIn` of null means an unspecified size. */
export function getHailTypeCodes(sizeIn: number | null): string[] {
  return HAIL_ALERT_TYPES.filter(type => (sizeIn ?? 0) >= type.minSizeIn).map(type => type.code);
}

/** A warning is time-sensitive, and quiet hours never silence it. */
export function isWarningEvent(event: string): boolean {
  const code = getEventTypeCode(event);
  return code.endsWith('-warning') || EMERGENCY_TYPE_CODES.includes(code);
}

/** True for the warnings during which it is unsafe to go outside. A freeze or river flood warning is not one. */
export function isShelterEvent(event: string): boolean {
  return /^(Tornado|Severe Thunderstorm|Special Marine|Extreme Wind|Hurricane|Typhoon|Dust Storm|Snow Squall|Shelter In Place) Warning$/.test(
    event,
  );
}

import {getEventTypeCode} from '@hail/common/alertCatalog';
import type {User} from '@hail/common/schemas/accounts';
import type {Alert} from '@hail/common/schemas/alerts';
import type {Conditions, Forecast} from '@hail/common/schemas/forecasts';
import type {HailOutlook, Storm} from '@hail/common/schemas/hail';
import type {Location} from '@hail/common/schemas/locations';
import type {RadarFrame} from '@hail/common/schemas/radar';
import {buildSquare, NORMAN} from 'dev/testing/positions';
import {getTestTime} from './time';

const TIME_ZONE = 'America/Chicago';
/** 77 °F, with a wind of 11 mph from the southwest. */
const CONDITIONS: Conditions = {time: getTestTime(-5), source: 'observation', tempC: 25, windMs: 5, windDeg: 225};

export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  const {entitlement = 'subscriber'} = overrides;
  return {
    id: buildId(1000),
    email: 'user@example.com',
    entitlement,
    entitlementExpiresAt: entitlement === 'subscriber' ? '2027-06-20T20:00:00.000Z' : null,
    units: 'imperial',
    quietStart: null,
    quietEnd: null,
    ...overrides,
  };
}

/** The default is "Home" in Norman, Oklahoma, with no risk and no alerts. */
export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: buildId(1),
    name: 'Home',
    ...NORMAN,
    sortOrder: 0,
    createdAt: getTestTime(-60),
    nwsZone: 'OKZ029',
    timeZone: TIME_ZONE,
    hailRisk: 'none',
    hailReason: null,
    hasHailForecast: true,
    activeAlertCount: overrides.activeAlerts?.length ?? 0,
    activeAlerts: [],
    conditions: CONDITIONS,
    lastCheckedAt: getTestTime(0),
    staleSources: [],
    ...overrides,
  };
}

/** Returns "Location 1" to "Location `count`". */
export function buildLocations(count: number): Location[] {
  return Array.from({length: count}, (_, index) =>
    buildLocation({id: buildId(index + 1), name: `Location ${index + 1}`, sortOrder: index}),
  );
}

/** The default is a Tornado Warning, active for 40 more minutes, over the default location. */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const {id = 'urn:oid:2.49.0.1.840.0.1', event = 'Tornado Warning'} = overrides;
  return {
    id,
    messageIds: [id],
    typeCode: getEventTypeCode(event),
    event,
    headline: `${event} issued May 20 at 2:55PM CDT by NWS Norman OK`,
    description: 'At 255 PM CDT, a severe thunderstorm was located near Norman,\nmoving northeast at 30 mph.',
    instruction: 'Move to an interior room on the lowest floor of a sturdy\nbuilding.',
    severity: 'Extreme',
    urgency: 'Immediate',
    sentAt: getTestTime(-5),
    onset: getTestTime(-5),
    expires: getTestTime(40),
    isActive: true,
    maxHailSizeIn: null,
    source: 'nws',
    hailReason: null,
    locationIds: [buildId(1)],
    timeZone: TIME_ZONE,
    geometry: buildSquare(NORMAN, 0.2),
    ...overrides,
  };
}

export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  const values = {precipProb: 20, windMs: 5, hailProb: 0};
  return {
    hourly: Array.from({length: 48}, (_, hour) => ({time: getTestTime(hour * 60), tempC: 24, windDeg: 225, ...values})),
    daily: Array.from({length: 7}, (_, day) => ({
      date: `2027-05-${20 + day}`,
      maxC: 30,
      minC: 15,
      hailProbKind: day < 2 ? 'hail' : 'anySevere',
      ...values,
    })),
    conditions: CONDITIONS,
    timeZone: TIME_ZONE,
    fetchedAt: getTestTime(0),
    isStale: false,
    ...overrides,
  };
}

/** Returns 13 frames, 10 minutes apart, that end at `TEST_NOW`. */
export function buildRadarFrames(): RadarFrame[] {
  return Array.from({length: 13}, (_, index) => {
    const time = getTestTime((index - 12) * 10);
    return {time, tileUrlTemplate: `https://hail.example/radar/tiles/${Date.parse(time)}/{z}/{x}/{y}.png`};
  });
}

export function buildStorm(overrides: Partial<Storm> = {}): Storm {
  const {center = {lat: NORMAN.lat, lon: NORMAN.lon - 0.2}} = overrides;
  const [outline, projectedPath] = [buildSquare(center, 0.05), buildSquare(center, 0.25)];
  return {id: 'storm-1', center, outline, projectedPath, hailProb: 70, sizeIn: 1.75, ...overrides};
}

export function buildHailOutlook(overrides: Partial<HailOutlook> = {}): HailOutlook {
  return {
    imageUrl: 'https://hail.example/hail-outlook/image.png',
    issuedAt: getTestTime(-210),
    fetchedAt: getTestTime(0),
    isStale: false,
    ...overrides,
  };
}

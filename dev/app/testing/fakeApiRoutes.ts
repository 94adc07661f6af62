import {applyPreferencesUpdate} from '@hail/common/alertPreferences';
import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import {
  ownerClaimRequestSchema,
  userUpdateSchema,
  verifyRequestSchema,
  type OwnerClaimRequest,
  type User,
} from '@hail/common/schemas/accounts';
import type {Alert} from '@hail/common/schemas/alerts';
import type {ErrorCode} from '@hail/common/schemas/errors';
import type {Forecast} from '@hail/common/schemas/forecasts';
import type {HailOutlook, Storm} from '@hail/common/schemas/hail';
import {
  locationCreateSchema,
  locationOrderSchema,
  locationUpdateSchema,
  type GeocodeResult,
  type Location,
} from '@hail/common/schemas/locations';
import {alertPreferencesUpdateSchema, type AlertPreferences} from '@hail/common/schemas/preferences';
import type {RadarFrame} from '@hail/common/schemas/radar';
import {sortLocations} from 'network/edits/applyEdits';
import {buildLocation, buildUser} from './builders';
import {getTestTime} from './time';

const VALID_LINK_TOKEN = 'valid-link-token';
export const VALID_SIGN_IN_URL = `https://hail.example/auth/open?token=${VALID_LINK_TOKEN}`;
export const VALID_OWNER_CODE: OwnerClaimRequest = {serial: 'HAIL12345678', receiptCode: 'RECEIPT42'};

export interface FakeApiState {
  /** The only token that the API accepts, and the one that a sign-in returns. Changing it expires the session. */
  sessionToken: string;
  user: User;
  locations: Location[];
  alerts: Alert[];
  preferences: AlertPreferences;
  /** The forecast of every location. */
  forecast: Forecast;
  radarFrames: RadarFrame[];
  storms: Storm[];
  hailOutlook: HailOutlook | null;
  /** The results of every search. */
  geocodeResults: GeocodeResult[];
}

export interface FakeRequest {
  /** The method and the path pattern, such as `PATCH /locations/:id`. */
  route: string;
  /** The value of `:id`. */
  id?: string;
  query?: unknown;
  body?: unknown;
  sessionToken?: string;
}

/** Returns the response's body, or undefined for a 204. */
export type FakeRouteHandler = (request: FakeRequest, state: FakeApiState) => unknown;

export class FakeApiError extends Error {
  constructor(readonly code: ErrorCode) {
    super(`FakeApi responded with ${code}`);
  }
}

export function throwApiError(code: ErrorCode): never {
  throw new FakeApiError(code);
}

function getLocation({locations}: FakeApiState, id: string | undefined): Location {
  return locations.find(location => location.id === id) ?? throwApiError('not_found');
}

export const PUBLIC_ROUTES: Record<string, FakeRouteHandler> = {
  'POST /auth/link': () => undefined,
  'POST /auth/verify': ({body}, {sessionToken}) =>
    verifyRequestSchema.parse(body).token === VALID_LINK_TOKEN ? {sessionToken} : throwApiError('invalid_token'),
  'GET /hail-outlook': (_, {hailOutlook}) => hailOutlook ?? throwApiError('not_found'),
};

export const SIGNED_IN_ROUTES: Record<string, FakeRouteHandler> = {
  'POST /auth/sign-out': () => undefined,
  'GET /me': (_, {user}) => user,
  'PATCH /me': ({body}, state) => (state.user = {...state.user, ...userUpdateSchema.parse(body)}),
  'DELETE /me': () => undefined,
  'PUT /devices/:id': () => undefined,
  'POST /owner/claim': ({body}, state) => {
    const {serial, receiptCode} = ownerClaimRequestSchema.parse(body);
    if (serial !== VALID_OWNER_CODE.serial || receiptCode !== VALID_OWNER_CODE.receiptCode) {
      throwApiError('owner_code_not_recognised');
    }
    state.user = {...state.user, entitlement: 'owner', entitlementExpiresAt: null};
    return {entitlement: 'owner'};
  },
  'POST /billing/purchases': (_, state) => {
    const {entitlement, entitlementExpiresAt} = buildUser({entitlement: 'subscriber'});
    return (state.user = {...state.user, entitlement, entitlementExpiresAt});
  },
};

export const ENTITLED_ROUTES: Record<string, FakeRouteHandler> = {
  'GET /locations': (_, {locations}) => ({locations}),
  'POST /locations': ({body}, state) => {
    const location = buildLocation({...locationCreateSchema.parse(body), sortOrder: state.locations.length});
    const otherLocations = state.locations.filter(({id}) => id !== location.id);
    if (otherLocations.length >= MAX_LOCATION_COUNT) {
      throwApiError('location_limit_reached');
    }
    state.locations = [...otherLocations, location];
    return location;
  },
  'PATCH /locations/:id': ({id, body}, state) => {
    const updated = {...getLocation(state, id), ...locationUpdateSchema.parse(body)};
    state.locations = state.locations.map(location => (location.id === id ? updated : location));
    return updated;
  },
  'DELETE /locations/:id': ({id}, state) => {
    const deleted = getLocation(state, id);
    state.locations = state.locations.filter(location => location !== deleted);
  },
  'PUT /location-order': ({body}, state) => {
    state.locations = sortLocations(state.locations, locationOrderSchema.parse(body).locationIds);
  },
  'GET /locations/:id/forecast': (_, {forecast}) => forecast,
  'GET /alerts': (_, {alerts}) => ({alerts, fetchedAt: new Date().toISOString(), isStale: false}),
  'GET /alerts/:id': ({id = ''}, {alerts}) =>
    alerts.find(({messageIds}) => messageIds.includes(id)) ?? throwApiError('not_found'),
  'GET /alert-preferences': (_, {preferences}) => preferences,
  'PATCH /alert-preferences': ({body}, state) =>
    (state.preferences = applyPreferencesUpdate(state.preferences, alertPreferencesUpdateSchema.parse(body))),
  'GET /geocode': (_, {geocodeResults}) => ({results: geocodeResults}),
  'GET /radar/frames': (_, {radarFrames}) => ({frames: radarFrames, isStale: false}),
  'GET /storms': (_, {storms}) => ({storms, validAt: getTestTime(0), endsAt: getTestTime(60), isStale: false}),
  'POST /test-notification': () => undefined,
};

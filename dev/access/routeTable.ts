import type {AccessLevel} from '@hail/server/http/access';
import {buildAppStoreNotification} from '../stores/FakeAppStoreApi';
import {buildGooglePlayNotification} from '../stores/FakeGooglePlayApi';
import {DENVER, MOORE} from '../testing/positions';

interface RouteCase {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** The pattern under which the route is registered. */
  path: string;
  /** `accountOnly`: the path names a resource of one account, which needs an entitlement. */
  access: AccessLevel | 'accountOnly';
  /** The expected status for a caller who has access. */
  status: number;
  body?: object;
  query?: Record<string, string>;
}

/** The personal values in the requests of ROUTE_TABLE. */
export const PERSONAL_INPUT = {
  email: 'private.address@example.com',
  token: 'signInToken'.padEnd(43, 'x'),
  serial: 'HP20260001',
  receiptCode: 'R4821KX',
  purchaseToken: 'private-purchase-token',
  pushToken: 'fedcba98'.repeat(8),
  name: 'Private garage',
  query: '120 Private Road, Norman OK',
};
const {email, token, serial, receiptCode, purchaseToken, pushToken, name, query} = PERSONAL_INPUT;

const purchase = {store: 'googlePlay', purchaseToken};
const appleEvent = await buildAppStoreNotification('TEST');
const googleEvent = buildGooglePlayNotification({subscriptionNotification: {purchaseToken}});
const device = {platform: 'ios', pushToken, timeZone: 'America/Chicago'};
const location = {id: '00000000-0000-4000-8000-000000000001', name, ...DENVER};

/** A request to every route. The requests run in this order, so those that delete come last. */
export const ROUTE_TABLE: RouteCase[] = [
  {method: 'GET', path: '/health', access: 'public', status: 200},
  {method: 'GET', path: '/metrics', access: 'operator', status: 200},
  {method: 'GET', path: '/openapi.json', access: 'public', status: 200},
  {method: 'GET', path: '/terms', access: 'public', status: 200},
  {method: 'GET', path: '/privacy', access: 'public', status: 200},
  {method: 'GET', path: '/.well-known/apple-app-site-association', access: 'public', status: 200},
  {method: 'GET', path: '/.well-known/assetlinks.json', access: 'public', status: 200},
  {method: 'GET', path: '/hail-outlook', access: 'public', status: 200},
  {method: 'GET', path: '/hail-outlook/images/:digest.png', access: 'public', status: 200},
  {method: 'GET', path: '/radar/tiles/:timeMs/:z/:x/:y.png', access: 'public', status: 200},
  {method: 'POST', path: '/auth/link', access: 'public', status: 204, body: {email}},
  {method: 'GET', path: '/auth/open', access: 'public', status: 200, query: {token}},
  {method: 'POST', path: '/auth/verify', access: 'public', status: 400, body: {token}},
  {method: 'POST', path: '/billing/notifications/app-store', access: 'public', status: 204, body: appleEvent},
  {method: 'POST', path: '/billing/notifications/google-play', access: 'public', status: 204, body: googleEvent},
  {method: 'POST', path: '/billing/purchases', access: 'signedIn', status: 400, body: purchase},
  {method: 'POST', path: '/owner/claim', access: 'signedIn', status: 404, body: {serial, receiptCode}},
  {method: 'GET', path: '/me', access: 'signedIn', status: 200},
  {method: 'PATCH', path: '/me', access: 'signedIn', status: 200, body: {units: 'metric'}},
  {method: 'PUT', path: '/devices/:id', access: 'signedIn', status: 204, body: device},
  {method: 'POST', path: '/test-notification', access: 'entitled', status: 204},
  {method: 'GET', path: '/geocode', access: 'entitled', status: 200, query: {query}},
  {method: 'POST', path: '/coverage-check', access: 'entitled', status: 204, body: DENVER},
  {method: 'GET', path: '/radar/frames', access: 'entitled', status: 200},
  {method: 'GET', path: '/storms', access: 'entitled', status: 200},
  {method: 'GET', path: '/alerts', access: 'entitled', status: 200},
  {method: 'GET', path: '/alerts/:id', access: 'accountOnly', status: 200},
  {method: 'GET', path: '/alert-preferences', access: 'entitled', status: 200},
  {method: 'PATCH', path: '/alert-preferences', access: 'entitled', status: 200, body: {hailSensitivity: 'low'}},
  {method: 'GET', path: '/locations', access: 'entitled', status: 200},
  {method: 'POST', path: '/locations', access: 'entitled', status: 201, body: location},
  {method: 'PUT', path: '/location-order', access: 'entitled', status: 204, body: {locationIds: [location.id]}},
  {method: 'GET', path: '/locations/:id/forecast', access: 'accountOnly', status: 200},
  {method: 'PATCH', path: '/locations/:id', access: 'accountOnly', status: 200, body: {name, ...MOORE}},
  {method: 'DELETE', path: '/locations/:id', access: 'accountOnly', status: 204},
  {method: 'POST', path: '/auth/sign-out', access: 'signedIn', status: 204},
  {method: 'DELETE', path: '/me', access: 'signedIn', status: 204},
];

export function formatRoute({method, path}: {method: string; path: string}): string {
  return `${method} ${path}`;
}

import {randomBytes, randomUUID} from 'node:crypto';

import type {InjectOptions, LightMyRequestResponse} from 'fastify';

import {alertListSchema, type Alert} from '@hail/common/schemas/alerts';
import type {DeviceRegistration} from '@hail/common/schemas/devices';
import {locationListSchema, locationSchema, type Location, type LocationCreate} from '@hail/common/schemas/locations';
import type {Api} from '@hail/server/http/types';
import {NORMAN} from './positions';

/** A signed-in user that calls the API. All methods but `sendRequest` throw on an error response. */
export class TestAccount {
  constructor(
    private readonly api: Api,
    readonly userId: string,
    readonly email: string,
    readonly sessionToken: string,
  ) {}

  sendRequest(method: InjectOptions['method'], url: string, body?: object): Promise<LightMyRequestResponse> {
    return this.api.inject({method, url, body, headers: {authorization: `Bearer ${this.sessionToken}`}});
  }

  async fetchJson(method: InjectOptions['method'], url: string, body?: object): Promise<unknown> {
    const response = await this.sendRequest(method, url, body);
    if (response.statusCode >= 400) {
      throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
    }
    return response.body === '' ? undefined : response.json();
  }

  /** Returns the device's push token. */
  async registerDevice(
    overrides: Partial<DeviceRegistration> = {},
    installationId: string = randomUUID(),
  ): Promise<string> {
    const device = {
      platform: 'ios',
      pushToken: randomBytes(32).toString('hex'),
      timeZone: 'America/Chicago',
      ...overrides,
    };
    await this.fetchJson('PUT', `/devices/${installationId}`, device);
    return device.pushToken;
  }

  /** The default is "Home" in Norman, Oklahoma. */
  async addLocation(overrides: Partial<LocationCreate> = {}): Promise<Location> {
    return locationSchema.parse(
      await this.fetchJson('POST', '/locations', {id: randomUUID(), name: 'Home', ...NORMAN, ...overrides}),
    );
  }

  async listLocations(): Promise<Location[]> {
    return locationListSchema.parse(await this.fetchJson('GET', '/locations')).locations;
  }

  async listAlerts(): Promise<Alert[]> {
    return alertListSchema.parse(await this.fetchJson('GET', '/alerts')).alerts;
  }
}

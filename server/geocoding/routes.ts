import {geocodeQuerySchema, geocodeResponseSchema} from '@hail/common/schemas/locations';
import type {Api} from '../http/types';
import {loadGazetteer, type Gazetteer} from './gazetteer';
import {searchGazetteer} from './searchGazetteer';

export function registerGeocodingRoutes(api: Api): void {
  let gazetteer: Gazetteer | undefined;
  const getGazetteer = (): Gazetteer => (gazetteer ??= loadGazetteer());

  // A server loads the gazetteer before its first request. An API that never listens loads it on the first search.
  api.addHook('onListen', done => {
    getGazetteer();
    done();
  });

  api.get('/geocode', {schema: {querystring: geocodeQuerySchema, response: {200: geocodeResponseSchema}}}, request => ({
    results: searchGazetteer(getGazetteer(), request.query.query),
  }));
}

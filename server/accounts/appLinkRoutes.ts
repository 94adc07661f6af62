import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import type {Api} from '../http/types';

/** Serves the association files with which iOS and Android verify that the app may open sign-in links. */
export function registerAppLinkRoutes(api: Api, {settings}: ServerContext): void {
  const {APNS_TEAM_ID: teamId, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints} = settings;

  api.get('/.well-known/apple-app-site-association', {config: {access: 'public'}}, () => {
    if (teamId === undefined) {
      throw new ApiError('not_found', 'APNS_TEAM_ID is not set');
    }
    return {applinks: {details: [{appIDs: [`${teamId}.${APP_BUNDLE_ID}`], components: [{'/': '/auth/open'}]}]}};
  });

  api.get('/.well-known/assetlinks.json', {config: {access: 'public'}}, () => {
    if (fingerprints === undefined) {
      throw new ApiError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not set');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {namespace: 'android_app', package_name: APP_BUNDLE_ID, sha256_cert_fingerprints: fingerprints},
      },
    ];
  });
}

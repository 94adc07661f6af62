import {isAxiosError, type AxiosRequestConfig} from 'axios';
import {z} from 'zod';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {createGoogleTokenSource, serviceAccountFileSchema} from '../google/serviceAccount';
import {originSchema} from '../settings';
import {parseGooglePlayPurchase} from './googlePlayFormats';
import type {StoreClient} from './storeClient';
import {createStoreHttpClient} from './storeHttpClient';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** The statuses for a malformed token, an unknown one, and one that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

export const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  GOOGLE_PLAY_BASE_URL: originSchema.default('https://androidpublisher.googleapis.com'),
});

export function createGooglePlayClient(settings: z.infer<typeof googlePlayEnvironmentSchema>): StoreClient {
  const tokenSource = createGoogleTokenSource(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, OAUTH_SCOPE);
  const client = createStoreHttpClient(
    `${settings.GOOGLE_PLAY_BASE_URL}/androidpublisher/v3/applications/${APP_BUNDLE_ID}/purchases`,
  );

  async function sendRequest(request: AxiosRequestConfig): Promise<unknown> {
    const accessToken = await tokenSource.getToken();
    try {
      const {data} = await client.request<unknown>({...request, headers: {Authorization: `Bearer ${accessToken}`}});
      return data;
    } catch (error) {
      if (isAxiosError(error) && error.status === 401) {
        tokenSource.invalidateToken(accessToken);
      }
      throw error;
    }
  }

  return {
    async fetchSubscription(purchaseToken) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      try {
        const body = await sendRequest({method: 'GET', url: `/subscriptionsv2/${tokenPath}`});
        return parseGooglePlayPurchase(body, purchaseToken, async productId => {
          await sendRequest({method: 'POST', url: `/subscriptions/${productId}/${tokenPath}:acknowledge`, data: {}});
        });
      } catch (error) {
        if (isAxiosError(error) && UNKNOWN_TOKEN_STATUSES.includes(error.status ?? 0)) {
          return undefined;
        }
        throw error;
      }
    },
  };
}

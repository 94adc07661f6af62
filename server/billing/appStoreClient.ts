import {isAxiosError, type AxiosInstance} from 'axios';
import {SignJWT} from 'jose';
import {z} from 'zod';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {appleKeyFileSchema} from '../keyFiles';
import {originSchema} from '../settings';
import {parseAppStoreStatus} from './appStoreFormats';
import type {StoreClient, StoreSubscription} from './storeClient';
import {createStoreHttpClient} from './storeHttpClient';

const PRODUCTION_URL = 'https://api.storekit.apple.com';
const SANDBOX_URL = 'https://api.storekit-sandbox.apple.com';

export const appStoreEnvironmentSchema = z.object({
  APP_STORE_ISSUER_ID: z.string('expected the issuer id of an In-App Purchase key'),
  APP_STORE_KEY_ID: z.string('expected the id of an In-App Purchase key'),
  APP_STORE_PRIVATE_KEY_FILE: appleKeyFileSchema,
  APP_STORE_BASE_URL: originSchema.optional(),
  APP_STORE_SANDBOX_BASE_URL: originSchema.optional(),
});
type AppStoreSettings = z.infer<typeof appStoreEnvironmentSchema>;

/**
 * InvalidTransactionId, OriginalTransactionIdNotFound and TransactionIdNotFound. Apple's other 404 codes are
 * retryable or concern our configuration.
 */
const unknownTransactionSchema = z.object({errorCode: z.literal([4000006, 4040005, 4040010])});

function signBearerToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({bid: APP_BUNDLE_ID})
    .setProtectedHeader({alg: 'ES256', kid: settings.APP_STORE_KEY_ID, typ: 'JWT'})
    .setIssuer(settings.APP_STORE_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(settings.APP_STORE_PRIVATE_KEY_FILE);
}

/** Queries Apple's production environment, then its sandbox, which holds App Review and TestFlight purchases. */
export function createAppStoreClient(settings: AppStoreSettings): StoreClient {
  const {APP_STORE_BASE_URL: baseUrl, APP_STORE_SANDBOX_BASE_URL: sandboxBaseUrl} = settings;
  const production = createStoreHttpClient(baseUrl ?? PRODUCTION_URL);
  const sandbox = createStoreHttpClient(sandboxBaseUrl ?? baseUrl ?? SANDBOX_URL);

  async function fetchStatus(client: AxiosInstance, transactionId: string): Promise<StoreSubscription | undefined> {
    try {
      const {data} = await client.get<unknown>(`/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
        headers: {Authorization: `Bearer ${await signBearerToken(settings)}`},
      });
      return parseAppStoreStatus(data, transactionId);
    } catch (error) {
      if (isAxiosError(error) && unknownTransactionSchema.safeParse(error.response?.data).success) {
        return undefined;
      }
      throw error;
    }
  }

  return {
    async fetchSubscription(transactionId) {
      const subscription = await fetchStatus(production, transactionId).catch(async (error: unknown) => {
        // Production returns 401 until the app's first release, and thus during its first review.
        const isUnauthorized = isAxiosError(error) && error.status === 401;
        const sandboxSubscription = isUnauthorized ? await fetchStatus(sandbox, transactionId) : undefined;
        if (sandboxSubscription === undefined) {
          throw error;
        }
        return sandboxSubscription;
      });
      return subscription ?? fetchStatus(sandbox, transactionId);
    },
  };
}

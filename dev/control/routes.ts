import type {FastifyInstance} from 'fastify';
import {validatorCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import type {DevContext} from '../server/devContext';
import {getServerFaults, updateServerFaults} from '../server/faults';
import {clearHailHistory, refreshWeather, startScenario} from '../server/scenarios';
import {buildPurchaseRequest, lapseSubscription} from '../server/subscriptions';
import {findSignedInUserId, resetTestLogins, signInTestLogin, TEST_OWNER_CODE} from '../server/testLogins';
import {
  deviceEventSchema,
  deviceSettingsSchema,
  scenarioSchema,
  serverFaultsSchema,
  testLoginSchema,
  type ControlState,
} from './schemas';

const purchaseCreateSchema = z.object({planId: z.enum(['monthly', 'yearly']), accountId: z.uuid()});

/** Registers the routes that the control page and the dev app's fake services call. */
export function registerControlRoutes(gateway: FastifyInstance, dev: DevContext, previewUrl: string | null): void {
  const routes = gateway.setValidatorCompiler(validatorCompiler).withTypeProvider<ZodTypeProvider>();

  routes.get('/dev/state', (): ControlState => ({
    previewUrl,
    isLive: dev.isLive,
    ownerCode: TEST_OWNER_CODE,
    scenario: dev.scenario,
    faults: getServerFaults(dev),
    device: dev.device.settings,
    mails: dev.mailer.sentMails,
    pushes: dev.pushSender.attempts,
  }));

  routes.post('/dev/sign-in', {schema: {body: z.object({login: testLoginSchema})}}, async ({body}) => {
    await signInTestLogin(dev, body.login);
  });
  routes.post('/dev/reset-logins', async () => {
    await resetTestLogins(dev);
    dev.pushSender.attempts.length = 0;
    dev.device.enqueueEvent({type: 'resume'});
  });
  routes.post('/dev/scenario', {schema: {body: z.object({scenario: scenarioSchema})}}, ({body}) =>
    startScenario(dev, body.scenario),
  );
  routes.post('/dev/cycle', () => refreshWeather(dev));
  routes.post('/dev/clear-hail-history', () => clearHailHistory(dev));
  routes.post('/dev/faults', {schema: {body: serverFaultsSchema.partial()}}, ({body}) => updateServerFaults(dev, body));

  routes.post('/dev/device/settings', {schema: {body: deviceSettingsSchema.partial()}}, ({body}, reply) => {
    dev.device.updateSettings(body);
    return reply.send();
  });
  routes.post('/dev/device/events', {schema: {body: deviceEventSchema}}, ({body}, reply) => {
    dev.device.enqueueEvent(body);
    return reply.send();
  });
  routes.post('/dev/device/poll', () => dev.device.dequeueUpdate());

  routes.get('/dev/purchases', async () => {
    const userId = await findSignedInUserId(dev);
    return userId === undefined ? [] : dev.store.listPurchases(userId).map(buildPurchaseRequest);
  });
  routes.post('/dev/purchases', {schema: {body: purchaseCreateSchema}}, ({body}) =>
    buildPurchaseRequest(dev.store.createPurchase(body.accountId, body.planId)),
  );
  routes.post('/dev/lapse', async () => {
    const userId = await findSignedInUserId(dev);
    if (userId !== undefined) {
      await lapseSubscription(dev, userId);
    }
  });
}

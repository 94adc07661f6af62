import {applyPreferencesUpdate} from '@hail/common/alertPreferences';
import {alertPreferencesSchema, alertPreferencesUpdateSchema} from '@hail/common/schemas/preferences';
import type {ServerContext} from '../context';
import type {Api} from '../http/types';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';

const PREFERENCE_COLUMNS = ['enabledTypeCodes', 'earlyHailEnabled', 'hailSensitivity'] as const;

export function registerPreferenceRoutes(api: Api, {database}: ServerContext): void {
  api.get('/alert-preferences', {schema: {response: {200: alertPreferencesSchema}}}, ({session}) =>
    database.selectFrom('users').select(PREFERENCE_COLUMNS).where('id', '=', session.user.id).executeTakeFirstOrThrow(),
  );

  api.patch(
    '/alert-preferences',
    {schema: {body: alertPreferencesUpdateSchema, response: {200: alertPreferencesSchema}}},
    ({session: {user}, body}) =>
      database.transaction().execute(async transaction => {
        const previous = await transaction
          .selectFrom('users')
          .select(PREFERENCE_COLUMNS)
          .where('id', '=', user.id)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow();
        const preferences = applyPreferencesUpdate(previous, body);
        await transaction.updateTable('users').set(preferences).where('id', '=', user.id).execute();
        await requestUserEvaluation(transaction, user.id);
        return preferences;
      }),
  );
}

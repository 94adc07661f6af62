import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Alert} from '@hail/common/schemas/alerts';
import type {RootNavigation} from 'routes';
import {Button} from 'components/content/Button';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {useLocations} from 'hooks/useLocations';
import {useNow} from 'hooks/useNow';
import {AlertFacts} from './AlertFacts';
import {AlertHeader} from './AlertHeader';
import {isAlertActive, listAffectedLocations, selectInstruction} from './alertStatus';
import {AlertTextSection} from './AlertTextSection';

export function AlertDetails({alert}: {alert: Alert}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const locations = listAffectedLocations(alert, useLocations().data);
  const isActive = isAlertActive(alert, now);
  return (
    <>
      <AlertHeader alert={alert} locationNames={locations.map(({name}) => name)} />
      {isActive && <AlertTextSection title="What to do" text={selectInstruction(alert, now)} variant="bodyBold" />}
      <Button
        icon="radio"
        label="Show on radar"
        onPress={() => navigation.popTo('Tabs', {screen: 'Radar', params: {alertId: alert.id}})}
      />
      <AlertTextSection title="Details" text={alert.description} />
      {!isActive && <AlertTextSection title="Instructions at the time" text={alert.instruction} />}
      <AlertFacts alert={alert} />
      {locations.length > 0 && (
        <ListSection title="Affected locations">
          {locations.map(({id, name}) => (
            <ListRow
              key={id}
              icon="location-outline"
              title={name}
              onPress={() => navigation.navigate('LocationDetail', {locationId: id})}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {RootNavigation} from 'routes';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {PermissionRow} from './PermissionRow';
import {TestAlertRow} from './TestAlertRow';

export function NotificationSection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListSection title="Notifications">
      <PermissionRow />
      <TestAlertRow />
      <ListRow
        icon="options-outline"
        title="Alert Settings"
        subtitle="Alert types and hail sensitivity"
        onPress={() => navigation.navigate('AlertSettings')}
      />
    </ListSection>
  );
}

import type {ReactElement} from 'react';

import {ListRow} from 'components/content/ListRow';
import {Icon} from 'components/core/Icon';
import {usePushPermission} from 'hooks/usePushPermission';
import {useServices} from 'hooks/useServices';
import {useColors} from 'theme';
import {logFailure} from 'utils/logger';

export function PermissionRow(): ReactElement {
  const colors = useColors();
  const {links} = useServices();
  const {permission, enableNotifications} = usePushPermission();
  const externalLinkIcon = <Icon name="open-outline" size={18} />;

  if (permission === null) {
    return <ListRow icon="notifications-outline" title="Notifications" subtitle="Checking…" />;
  }
  if (permission === 'granted') {
    return (
      <ListRow
        icon="notifications-outline"
        title="Notifications are on"
        subtitle="Open system settings"
        accessory={externalLinkIcon}
        onPress={() => logFailure('Opening the system settings', links.openSystemSettings())}
      />
    );
  }
  return (
    <ListRow
      icon="notifications-off-outline"
      title={permission === 'denied' ? 'Notifications are off or silent' : 'Notifications are off'}
      subtitle={permission === 'denied' ? 'Turn them on in system settings' : 'Turn them on to get alerts'}
      color={colors.error}
      accessory={externalLinkIcon}
      onPress={enableNotifications}
    />
  );
}

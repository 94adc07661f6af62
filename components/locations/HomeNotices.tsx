import type {ReactElement} from 'react';

import {Notice} from 'components/content/Notice';
import {useEditRefusals} from 'hooks/useEditRefusals';
import {useIsRegistrationOverdue} from 'hooks/useIsRegistrationOverdue';
import {usePushPermission} from 'hooks/usePushPermission';

/** The banners for a phone that will not sound an alert, and for edits that the server refused. */
export function HomeNotices(): ReactElement {
  const {permission, enableNotifications} = usePushPermission();
  const isRegistrationOverdue = useIsRegistrationOverdue();
  const {refusals, dismissRefusal} = useEditRefusals();
  return (
    <>
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title="Alerts are silent — enable notifications"
          onPress={enableNotifications}
        />
      )}
      {permission === 'granted' && isRegistrationOverdue && (
        <Notice tone="warning" icon="notifications-off" title="Alerts can’t reach this phone yet. We’ll keep trying." />
      )}
      {refusals.map(({id, message}) => (
        <Notice key={id} tone="error" title={message} onDismiss={() => dismissRefusal(id)} />
      ))}
    </>
  );
}

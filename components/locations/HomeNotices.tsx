import type {ReactElement} from 'react';

import {Notice} from 'components/content/Notice';
import {useEditRefusals} from 'hooks/useEditRefusals';
import {usePushPermission} from 'hooks/usePushPermission';

/** The banners for a denied notification permission and for edits that the server refused. */
export function HomeNotices(): ReactElement {
  const {permission, enableNotifications} = usePushPermission();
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
      {refusals.map(({id, message}) => (
        <Notice key={id} tone="error" title={message} onDismiss={() => dismissRefusal(id)} />
      ))}
    </>
  );
}

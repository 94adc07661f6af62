import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {ListRow} from 'components/content/ListRow';
import {showToast} from 'components/content/toast';
import {useAnnouncement} from 'components/core/useAnnouncement';
import {usePushPermission} from 'hooks/usePushPermission';
import {useSendTestNotification} from 'hooks/useSendTestNotification';
import {describeError} from 'network/describeError';
import {useColors} from 'theme';

export function TestAlertRow(): ReactElement {
  const colors = useColors();
  const isPermitted = usePushPermission().permission === 'granted';
  const testNotification = useSendTestNotification();
  // Success is reported in the row, because the notification's banner would cover a toast.
  const successText = testNotification.isSuccess ? 'Sent. It should arrive in a few seconds.' : undefined;
  useAnnouncement(successText);
  return (
    <ListRow
      icon="paper-plane-outline"
      title="Send a test alert"
      subtitle={isPermitted ? (successText ?? 'Check that alerts reach this phone') : 'Turn on notifications first'}
      accessory={testNotification.isPending && <ActivityIndicator color={colors.primary} />}
      disabled={!isPermitted || testNotification.isPending}
      onPress={() => testNotification.mutate(undefined, {onError: error => showToast('error', describeError(error))})}
    />
  );
}

import {useState, type ReactElement} from 'react';

import {ConfirmationDialog} from 'components/content/ConfirmationDialog';
import {ListRow} from 'components/content/ListRow';
import {usePendingEditCount} from 'hooks/usePendingEditCount';
import {useSignOut} from 'hooks/useSignOut';
import {describeError} from 'network/describeError';
import {formatCount} from 'utils/formatCount';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const pendingEditCount = usePendingEditCount();
  const dataMessage =
    pendingEditCount > 0
      ? `You’ll lose ${formatCount(pendingEditCount, 'change')} made while offline.`
      : 'Your locations and settings stay in your account.';
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" accessory={null} onPress={() => setIsConfirming(true)} />
      <ConfirmationDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={`This phone won’t get alerts until you sign in again. ${dataMessage}`}
        confirmLabel="Yes, sign out"
        isBusy={signOut.isPending}
        errorMessage={signOut.error ? describeError(signOut.error) : undefined}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

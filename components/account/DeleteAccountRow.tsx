import {useState, type ReactElement} from 'react';

import {ConfirmationDialog} from 'components/content/ConfirmationDialog';
import {ListRow} from 'components/content/ListRow';
import {useDeleteAccount} from 'hooks/useDeleteAccount';
import {useUser} from 'hooks/useUser';
import {describeError} from 'network/describeError';
import {useColors} from 'theme';

const STORE_NAMES = {appStore: 'the App Store', googlePlay: 'Google Play'};

export function DeleteAccountRow(): ReactElement {
  const colors = useColors();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();
  const subscription = useUser()?.subscription;
  const billingWarning = subscription?.willRenew
    ? ` Your subscription keeps renewing until you cancel it in ${STORE_NAMES[subscription.store]}.`
    : '';

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow icon="trash-outline" title="Delete account" color={colors.error} accessory={null} onPress={openDialog} />
      <ConfirmationDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`Your locations, settings and alert history are erased for good, and alerts stop.${billingWarning}`}
        confirmLabel="Delete permanently"
        isBusy={deletion.isPending}
        errorMessage={deletion.error ? describeError(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

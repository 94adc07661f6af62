import type {ReactElement} from 'react';

import {Button} from 'components/content/Button';
import {Notice} from 'components/content/Notice';
import {VStack} from 'components/core/Stack';
import {useRestorePurchases} from 'hooks/useRestorePurchases';
import {describeError} from 'network/describeError';

export function RestoreButton(): ReactElement {
  const restore = useRestorePurchases();
  return (
    <VStack gap="sm">
      {restore.error && <Notice tone="error" title="Couldn’t restore" message={describeError(restore.error)} />}
      {restore.data === 'nothingToRestore' && (
        <Notice tone="info" title="Nothing to restore" message="This store account has no active subscription." />
      )}
      <Button variant="plain" label="Restore purchase" isBusy={restore.isPending} onPress={() => restore.mutate()} />
    </VStack>
  );
}

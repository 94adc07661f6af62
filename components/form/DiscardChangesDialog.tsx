import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {ConfirmationDialog} from 'components/content/ConfirmationDialog';

/** While `hasChanges` is true, asks before the back button or gesture removes the screen. */
export function DiscardChangesDialog({hasChanges}: {hasChanges: boolean}): ReactElement {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setPreventedAction(data.action));

  function discardChanges(): void {
    setPreventedAction(null);
    if (preventedAction) {
      navigation.dispatch(preventedAction);
    }
  }

  return (
    <ConfirmationDialog
      isVisible={preventedAction !== null}
      title="Discard changes?"
      message="What you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setPreventedAction(null)}
    />
  );
}

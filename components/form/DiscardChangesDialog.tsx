import {StackActions, useNavigation, usePreventRemove, useRoute, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {ConfirmationDialog} from 'components/content/ConfirmationDialog';

/** While `hasChanges` is true, asks before any navigation removes the screen. */
export function DiscardChangesDialog({hasChanges}: {hasChanges: boolean}): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data}) => {
    setPreventedAction(data.action);
    // A tapped notification opens its alert above the form, and iOS presents no dialog from a covered screen.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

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

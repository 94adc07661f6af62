import {useState, type ReactElement} from 'react';

import {ALERT_TYPES, DEFAULT_TYPE_CODES} from '@hail/common/alertCatalog';
import {ConfirmationDialog} from 'components/content/ConfirmationDialog';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {useAlertPreference} from 'hooks/useAlertPreference';
import {useUpdateAlertPreferences} from 'hooks/useUpdateAlertPreferences';
import {useColors} from 'theme';

export function AlertTypeSummary(): ReactElement {
  const colors = useColors();
  const [isConfirming, setIsConfirming] = useState(false);
  const enabledCount = useAlertPreference(({enabledTypeCodes}) => enabledTypeCodes.length);
  const updatePreferences = useUpdateAlertPreferences();

  function resetTypes(): void {
    updatePreferences({enabledTypeCodes: DEFAULT_TYPE_CODES});
    setIsConfirming(false);
  }

  return (
    <>
      <ListSection title="National Weather Service alerts">
        <ListRow
          icon="notifications-outline"
          title={`${enabledCount} of ${ALERT_TYPES.length} types enabled`}
          subtitle={enabledCount === 0 ? 'You won’t be notified of any official warning.' : undefined}
        />
        <ListRow
          icon="refresh"
          title="Reset to defaults"
          color={colors.primary}
          accessory={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmationDialog
        isVisible={isConfirming}
        title="Reset alert types?"
        message={`The ${DEFAULT_TYPE_CODES.length} default types will be turned on, and all others off.`}
        confirmLabel="Reset"
        onConfirm={resetTypes}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

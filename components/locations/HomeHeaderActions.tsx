import type {ReactElement} from 'react';

import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import {IconButton} from 'components/content/IconButton';
import {HStack} from 'components/core/Stack';
import {SPACING} from 'theme';

export const LOCATION_LIMIT_TEXT = `You’ve reached the limit of ${MAX_LOCATION_COUNT} locations. Delete one to add another.`;

interface HomeHeaderActionsProps {
  locationCount: number;
  isReordering: boolean;
  onToggleReordering: () => void;
  onAdd: () => void;
}

export function HomeHeaderActions({
  locationCount,
  isReordering,
  onToggleReordering,
  onAdd,
}: HomeHeaderActionsProps): ReactElement {
  const isAtLimit = locationCount >= MAX_LOCATION_COUNT;
  return (
    <HStack style={{marginRight: SPACING.sm}}>
      {(locationCount > 1 || isReordering) && (
        <IconButton
          icon={isReordering ? 'checkmark' : 'swap-vertical'}
          label={isReordering ? 'Done reordering' : 'Reorder locations'}
          onPress={onToggleReordering}
        />
      )}
      <IconButton
        icon="add-circle"
        size={32}
        label="Add location"
        accessibilityHint={isAtLimit ? LOCATION_LIMIT_TEXT : undefined}
        disabled={isAtLimit}
        onPress={onAdd}
      />
    </HStack>
  );
}

import type {ReactElement} from 'react';

import {Card} from 'components/content/Card';
import {IconButton} from 'components/content/IconButton';
import {Icon} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {SPACING} from 'theme';

interface ReorderRowProps {
  name: string;
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
}

/** A compact location with buttons that move it, for people who cannot drag. */
export function ReorderRow({name, index, rowCount, onMove}: ReorderRowProps): ReactElement {
  return (
    <Card isPadded={false}>
      <HStack style={{padding: SPACING.xs, paddingLeft: SPACING.md}}>
        <Icon name="reorder-three" size={24} />
        <Text variant="bodyBold" style={{flex: 1, marginLeft: SPACING.sm}}>
          {name}
        </Text>
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          disabled={index === rowCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </HStack>
    </Card>
  );
}

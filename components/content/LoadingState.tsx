import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {SPACING, useColors} from 'theme';

export function LoadingState({label}: {label: string}): ReactElement {
  const colors = useColors();
  return (
    <VStack accessible aria-busy gap="md" align="center" justify="center" style={{flexGrow: 1, padding: SPACING.xl}}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text variant="small" isSecondary align="center">
        {label}
      </Text>
    </VStack>
  );
}

import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {SPACING} from 'theme';
import {Illustration, type IllustrationName} from './illustrations/Illustration';

interface IllustratedStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** An empty, error or offline state, centred in the free space. The children are its buttons. */
export function IllustratedState({illustration, title, message, children}: IllustratedStateProps): ReactElement {
  const {height} = useWindowDimensions();
  return (
    <VStack gap="lg" justify="center" style={styles.state}>
      <VStack gap="sm">
        <Illustration name={illustration} height={Math.min(170, height / 4)} />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text isSecondary align="center">
          {message}
        </Text>
      </VStack>
      <VStack gap="sm">{children}</VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 380, paddingHorizontal: SPACING.lg},
});

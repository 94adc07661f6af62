import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Touchable, type TouchableProps} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {SPACING} from 'theme';

export interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The colour of the title and the icon. */
  color?: string;
  /** Displayed at the row's end. A pressable row defaults to a chevron; pass null for none. */
  accessory?: ReactNode;
}

export function ListRow({title, subtitle, icon, color, accessory, ...touchableProps}: ListRowProps): ReactElement {
  const isPressable = Boolean(touchableProps.onPress);
  const content = (
    <HStack gap="md" style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <VStack flex={1} accessible={!isPressable} style={styles.text}>
        <Text color={color}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" isSecondary>
            {subtitle}
          </Text>
        )}
      </VStack>
      {isPressable && accessory === undefined ? <Icon name="chevron-forward" size={18} /> : accessory}
    </HStack>
  );
  if (!isPressable) {
    return content;
  }
  return (
    <Touchable aria-label={subtitle ? `${title}, ${subtitle}` : title} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, paddingHorizontal: SPACING.lg},
  text: {paddingVertical: SPACING.md},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {HStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {RADIUS, SPACING, useColors} from 'theme';

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name; not displayed. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = {backgroundColor: colors.card, borderColor: colors.primary};
  return (
    <HStack
      role="radiogroup"
      aria-label={label}
      wrap
      align="stretch"
      style={[styles.track, {backgroundColor: colors.tone.neutral.background}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}>
            <Text
              variant="smallBold"
              align="center"
              color={isSelected ? colors.primary : colors.tone.neutral.foreground}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADIUS.control},
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});

import type {ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {userUpdateSchema} from '@hail/common/schemas/accounts';
import type {TimePickerProps} from 'services/types';
import {FONTS, MIN_TARGET_SIZE, RADIUS, useColors} from 'theme';

/** A text field that reports each valid HH:mm value. */
export function FakeTimePicker({label, value, onChange}: TimePickerProps): ReactNode {
  const colors = useColors();

  function handleChangeText(text: string): void {
    if (userUpdateSchema.shape.quietStart.safeParse(text).success) {
      onChange(text);
    }
  }

  return (
    <TextInput
      aria-label={label}
      defaultValue={value}
      maxLength={5}
      onChangeText={handleChangeText}
      style={[styles.field, {color: colors.text, backgroundColor: colors.background}]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    width: 80,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    fontFamily: FONTS.regular,
    fontSize: 16,
    textAlign: 'center',
  },
});

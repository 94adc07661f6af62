import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {FONTS, RADIUS, SPACING, TEXT_STYLES, useColors} from 'theme';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  /** Displayed inside the outline, after the text. */
  accessory?: ReactNode;
  isInvalid?: boolean;
}

/** The outlined input inside `TextField` and `SearchField`. */
export function TextInput({icon, accessory, isInvalid, onFocus, onBlur, ...props}: TextInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.control;
  return (
    <HStack
      style={[
        styles.outline,
        {backgroundColor: colors.card, borderColor: isInvalid ? colors.error : validBorderColor},
      ]}>
      {icon && <Icon name={icon} style={styles.icon} />}
      <NativeTextInput
        disableFullscreenUI
        placeholderTextColor={colors.placeholderText}
        style={[styles.input, {color: colors.text}]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {accessory}
    </HStack>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: RADIUS.control, borderWidth: 1.5},
  icon: {marginLeft: SPACING.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

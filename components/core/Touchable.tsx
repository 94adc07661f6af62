import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

import {MIN_TARGET_SIZE} from 'theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A pressable with the button role, the minimum target size, and pressed and disabled states. */
export function Touchable({style, pressedStyle = styles.pressed, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.target, style, pressed && pressedStyle, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons';
import type {ReactElement} from 'react';
import type {StyleProp, TextStyle} from 'react-native';

import {useColors} from 'theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon. Screen readers skip it, so its meaning must be in a text or label nearby. */
export function Icon({size = 20, color, ...props}: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden size={size} color={color ?? colors.secondaryText} {...props} />;
}

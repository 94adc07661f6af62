import type {ReactElement} from 'react';

import {Icon, type IconName} from 'components/core/Icon';
import {Touchable, type TouchableProps} from 'components/core/Touchable';
import {useColors} from 'theme';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style' | 'accessibilityHint'> {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  color?: string;
  size?: number;
}

export function IconButton({icon, label, color, size = 24, style, ...props}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={[{alignItems: 'center'}, style]} {...props}>
      <Icon name={icon} size={size} color={color ?? colors.primary} />
    </Touchable>
  );
}

import type {ReactElement} from 'react';
import {Switch, View} from 'react-native';

import {ListRow, type ListRowProps} from 'components/content/ListRow';
import {FIXED_COLORS, useColors} from 'theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch: the whole row toggles it, and screen readers stop on it once. */
export function SwitchRow({value, onChange, ...props}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={{pointerEvents: 'none'}}>
          <Switch
            value={value}
            trackColor={{false: colors.control, true: colors.primary}}
            thumbColor={FIXED_COLORS.switchThumb}
          />
        </View>
      }
      {...props}
    />
  );
}

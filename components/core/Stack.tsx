import type {ReactElement} from 'react';
import {View, type FlexStyle, type ViewProps} from 'react-native';

import {SPACING} from 'theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function VStack({gap, align, justify, flex, style, ...props}: StackProps): ReactElement {
  const layout = {gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex};
  return <View style={[layout, style]} {...props} />;
}

export function HStack({wrap, align = 'center', style, ...props}: StackProps & {wrap?: boolean}): ReactElement {
  return (
    <VStack align={align} style={[{flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'}, style]} {...props} />
  );
}

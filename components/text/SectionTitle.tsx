import type {ReactElement} from 'react';

import {Text, type TextProps} from './Text';

export function SectionTitle(props: TextProps): ReactElement {
  return <Text variant="overline" isSecondary role="heading" {...props} />;
}

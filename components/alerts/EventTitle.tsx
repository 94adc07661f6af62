import type {ReactElement} from 'react';

import {Text, type TextProps} from 'components/text/Text';
import {TEXT_STYLES, type TextVariant} from 'theme';

/** Above this size, "Thunderstorm" breaks in the middle on a 320-point screen. */
const MAX_FONT_SIZE = 30;

/** A title that can hold the name of an NWS event. */
export function EventTitle(props: TextProps & {variant: TextVariant}): ReactElement {
  return <Text maxFontSizeMultiplier={MAX_FONT_SIZE / TEXT_STYLES[props.variant].fontSize} {...props} />;
}

import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {Text, type TextProps} from 'components/text/Text';
import {TEXT_STYLES, type TextVariant} from 'theme';

/** Above 30 points, "Thunderstorm" breaks in the middle on a 320-point screen. */
const MAX_FONT_SIZE_PER_WIDTH = 30 / 320;

/** A title that can hold the name of an NWS event. */
export function EventTitle(props: TextProps & {variant: TextVariant}): ReactElement {
  const {width, height} = useWindowDimensions();
  const maxFontSize = Math.min(width, height) * MAX_FONT_SIZE_PER_WIDTH;
  return <Text maxFontSizeMultiplier={maxFontSize / TEXT_STYLES[props.variant].fontSize} {...props} />;
}

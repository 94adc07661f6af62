import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {RADIUS, SPACING, useColors} from 'theme';

interface CardProps extends ViewProps {
  /** Draws a hazard strip of this colour along the top. */
  stripColor?: string;
  /** False for rows that have their own padding. */
  isPadded?: boolean;
}

export function Card({stripColor, isPadded = true, style, children, ...props}: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, {backgroundColor: colors.card, borderColor: colors.border}, style]} {...props}>
      {stripColor !== undefined && <View style={[styles.strip, {backgroundColor: stripColor}]} />}
      <View style={isPadded && styles.padded}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden'},
  strip: {height: 8},
  padded: {padding: SPACING.lg, gap: SPACING.sm},
});

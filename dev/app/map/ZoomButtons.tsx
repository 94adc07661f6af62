import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

import type {MapInsets} from 'components/map/types';

const BUTTONS = [
  {label: 'Zoom in', symbol: '+', factor: 2},
  {label: 'Zoom out', symbol: '−', factor: 0.5},
];

/** Replaces the pinch gesture for a mouse. It sits where Mapbox puts its attribution button. */
export function ZoomButtons({insets, onZoom}: {insets: MapInsets; onZoom: (factor: number) => void}): ReactElement {
  return (
    <View style={[styles.group, {right: insets.right, bottom: insets.bottom}]}>
      {BUTTONS.map(({label, symbol, factor}) => (
        <Pressable key={label} role="button" aria-label={label} style={styles.button} onPress={() => onZoom(factor)}>
          <Text style={styles.symbol}>{symbol}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {position: 'absolute', borderRadius: 22, backgroundColor: '#FFFFFFE6', boxShadow: '0 1px 4px #00000040'},
  button: {width: 44, height: 44, alignItems: 'center', justifyContent: 'center'},
  symbol: {fontSize: 22, color: '#262626'},
});

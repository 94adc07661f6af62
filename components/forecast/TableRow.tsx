import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View, type ViewProps} from 'react-native';

import {SPACING, useColors} from 'theme';
import type {ForecastRange} from './forecastItems';

/** At the default text size these fit a 320-point screen. With larger text the cells wrap onto further lines. */
const COLUMNS = [
  {name: 'time', minWidth: 50, alignItems: 'stretch'},
  {name: 'temperature', minWidth: 46, alignItems: 'stretch'},
  {name: 'precipitation', minWidth: 42, alignItems: 'stretch'},
  {name: 'wind', minWidth: 56, alignItems: 'stretch'},
  {name: 'hail', minWidth: 68, alignItems: 'flex-end'},
] as const;

type Cells = Record<(typeof COLUMNS)[number]['name'], ReactNode>;

/** A slice of the table's card. The list recycles rows, so each one draws its own part of the outline. */
export function TableSlice({style, ...props}: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.slice, {backgroundColor: colors.card, borderColor: colors.border}, style]} {...props} />;
}

export function TableRow({range, cells, ...props}: {range: ForecastRange; cells: Cells} & ViewProps): ReactElement {
  // This column has two values, which share a line where there is room.
  const wideColumn = range === 'hourly' ? 'wind' : 'temperature';
  const {fontScale} = useWindowDimensions();
  return (
    <TableSlice {...props}>
      {COLUMNS.map(({name, minWidth, alignItems}) => (
        <View key={name} style={{flexBasis: minWidth * fontScale, flexGrow: name === wideColumn ? 5 : 1, alignItems}}>
          {cells[name]}
        </View>
      ))}
    </TableSlice>
  );
}

const styles = StyleSheet.create({
  slice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
  },
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {RADIUS} from 'theme';
import {formatTimeZoneName} from 'utils/formatTime';
import type {ForecastRange} from './forecastItems';
import {TableRow, TableSlice} from './TableRow';

function Caption({text}: {text: string}): ReactElement {
  return (
    <Text variant="caption" isSecondary>
      {text}
    </Text>
  );
}

/** Screen readers skip the column names, since each row's label names its own values. */
export function TableHeader({range}: {range: ForecastRange}): ReactElement {
  const cells = {
    time: <Caption text={range === 'hourly' ? 'Time' : 'Day'} />,
    temperature: <Caption text={range === 'hourly' ? 'Temp' : 'High / Low'} />,
    precipitation: <Caption text="Precip" />,
    wind: <Caption text="Wind" />,
    hail: <Caption text="Hail risk" />,
  };
  return <TableRow aria-hidden range={range} cells={cells} style={styles.header} />;
}

export function TableFooter({range, timeZone}: {range: ForecastRange; timeZone: string}): ReactElement {
  const now = useNow();
  const sentences = [
    'Hail risk is the chance of hail here or in the surrounding area.',
    'A dash means there is no forecast.',
    range === 'hourly'
      ? `Times are ${formatTimeZoneName(now, timeZone)}.`
      : '* Chance of any severe weather: hail, damaging wind or a tornado.',
  ];
  return (
    <TableSlice style={styles.footer}>
      <Caption text={sentences.join('\n')} />
    </TableSlice>
  );
}

const styles = StyleSheet.create({
  header: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  footer: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
});

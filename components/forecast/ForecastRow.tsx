import type {ReactElement} from 'react';

import {HStack} from 'components/core/Stack';
import {SectionTitle} from 'components/text/SectionTitle';
import {Text} from 'components/text/Text';
import {useUnits} from 'hooks/useUnits';
import {SPACING, useColors} from 'theme';
import {formatCalendarDate, type DayItem, type ForecastItem, type HourItem} from './forecastItems';
import {HailChance} from './HailChance';
import {
  describeChance,
  describeTemperature,
  describeWind,
  formatOptionalPercent,
  formatOptionalTemperature,
} from './measurementText';
import {TableRow, TableSlice} from './TableRow';
import {WindReading} from './WindReading';

function HourRow({item: {label, hour, imminentHailProb}}: {item: HourItem}): ReactElement {
  const units = useUnits();
  const phrases = [
    label,
    describeChance('hail', hour.hailProb),
    describeTemperature('temperature', hour.tempC, units),
    describeChance('precipitation', hour.precipProb),
    describeWind(hour, units),
  ];
  const cells = {
    time: <Text variant="smallBold">{label}</Text>,
    temperature: <Text variant="small">{formatOptionalTemperature(hour.tempC, units)}</Text>,
    precipitation: <Text variant="small">{formatOptionalPercent(hour.precipProb)}</Text>,
    wind: <WindReading wind={hour} />,
    hail: <HailChance percent={hour.hailProb} imminentPercent={imminentHailProb} />,
  };
  return <TableRow range="hourly" testID="hourly-row" accessible aria-label={`${phrases.join(', ')}.`} cells={cells} />;
}

function DayRow({item: {label, day, imminentHailProb}}: {item: DayItem}): ReactElement {
  const units = useUnits();
  const isAnySevere = day.hailProbKind === 'anySevere';
  const wind = {windMs: day.windMs, windDeg: null};
  const phrases = [
    formatCalendarDate(day.date, 'EEEE MMMM d'),
    describeChance(isAnySevere ? 'any severe weather' : 'hail', day.hailProb),
    describeTemperature('high', day.maxC, units),
    describeTemperature('low', day.minC, units),
    describeChance('precipitation', day.precipProb),
    describeWind(wind, units),
  ];
  const cells = {
    time: <Text variant="smallBold">{label}</Text>,
    temperature: (
      <HStack wrap style={{columnGap: SPACING.sm}}>
        <Text variant="smallBold">{formatOptionalTemperature(day.maxC, units)}</Text>
        <Text variant="small" isSecondary>
          {formatOptionalTemperature(day.minC, units)}
        </Text>
      </HStack>
    ),
    precipitation: <Text variant="small">{formatOptionalPercent(day.precipProb)}</Text>,
    wind: <WindReading wind={wind} />,
    hail: <HailChance percent={day.hailProb} imminentPercent={imminentHailProb} isAnySevere={isAnySevere} />,
  };
  return <TableRow range="daily" testID="daily-row" accessible aria-label={`${phrases.join(', ')}.`} cells={cells} />;
}

export function ForecastRow({item}: {item: ForecastItem}): ReactElement {
  const colors = useColors();
  switch (item.type) {
    case 'hour':
      return <HourRow item={item} />;
    case 'day':
      return <DayRow item={item} />;
    case 'heading':
      return (
        <TableSlice style={{backgroundColor: colors.background}}>
          <SectionTitle>{item.label}</SectionTitle>
        </TableSlice>
      );
  }
}

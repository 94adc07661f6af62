import type {ReactElement} from 'react';

import type {Conditions} from '@hail/common/schemas/forecasts';
import {Card} from 'components/content/Card';
import {HStack, VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';
import {FONTS, SPACING} from 'theme';
import {formatZonedTime} from 'utils/formatTime';
import {describeTemperature, describeWind, formatOptionalTemperature} from './measurementText';
import {WindReading} from './WindReading';

const SOURCE_LABELS: Record<Conditions['source'], string> = {observation: 'Observed at', forecast: 'Forecast for'};

export function ConditionsCard({
  conditions,
  timeZone,
}: {
  conditions: Conditions | null;
  timeZone: string;
}): ReactElement {
  const now = useNow();
  const units = useUnits();
  if (conditions === null) {
    return (
      <Card>
        <Text variant="small" isSecondary>
          Current temperature and wind are unavailable
        </Text>
      </Card>
    );
  }
  const origin = `${SOURCE_LABELS[conditions.source]} ${formatZonedTime(conditions.time, now, timeZone)}`;
  const phrases = [
    origin,
    describeTemperature('temperature', conditions.tempC, units),
    describeWind(conditions, units),
  ];
  return (
    <Card accessible aria-label={`${phrases.join(', ')}.`}>
      <HStack wrap style={{columnGap: SPACING.lg}}>
        <Text variant="display" style={{fontFamily: FONTS.regular}}>
          {formatOptionalTemperature(conditions.tempC, units)}
        </Text>
        <VStack style={{flexShrink: 1}}>
          <WindReading wind={conditions} variant="bodyBold" />
          <Text variant="caption" isSecondary>
            {origin}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}

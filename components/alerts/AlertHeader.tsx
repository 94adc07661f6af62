import type {ReactElement} from 'react';

import {formatHailSize} from '@hail/common/hailText';
import type {Alert} from '@hail/common/schemas/alerts';
import {Card} from 'components/content/Card';
import {Icon, type IconName} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useTimeZone} from 'hooks/useTimeZone';
import {useUnits} from 'hooks/useUnits';
import {FIXED_COLORS, useColors} from 'theme';
import {summarizeNames} from 'utils/summarizeNames';
import {describeAlertTiming, isAlertActive} from './alertStatus';
import {EventTitle} from './EventTitle';

const SOURCE_LABELS: Record<Alert['source'], string> = {
  nws: 'National Weather Service',
  earlyHail: 'Our estimate, not an official warning',
};

function HeaderLine({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <HStack gap="sm" align="flex-start">
      <Icon name={icon} color={FIXED_COLORS.secondaryOnNavy} />
      <Text variant="bodyBold" color={FIXED_COLORS.onNavy}>
        {text}
      </Text>
    </HStack>
  );
}

export function AlertHeader({alert, locationNames}: {alert: Alert; locationNames: string[]}): ReactElement {
  const colors = useColors();
  const now = useNow();
  const units = useUnits();
  const timeZone = useTimeZone(alert.timeZone);
  const stripColor = isAlertActive(alert, now) ? colors.severity[alert.severity].background : colors.control;
  return (
    <Card stripColor={stripColor} style={{backgroundColor: FIXED_COLORS.navy, borderWidth: 0}}>
      <Text variant="overline" color={FIXED_COLORS.secondaryOnNavy}>
        {SOURCE_LABELS[alert.source]}
      </Text>
      <EventTitle variant="title" role="heading" color={FIXED_COLORS.onNavy}>
        {alert.event}
      </EventTitle>
      {locationNames.length > 0 && <HeaderLine icon="location" text={summarizeNames(locationNames)} />}
      <HeaderLine icon="time" text={describeAlertTiming(alert, units, now, timeZone)} />
      {alert.source === 'nws' && alert.maxHailSizeIn !== null && alert.maxHailSizeIn > 0 && (
        <HeaderLine icon="thunderstorm" text={`Hail up to ${formatHailSize(alert.maxHailSizeIn, units)}`} />
      )}
      <Text variant="small" color={FIXED_COLORS.secondaryOnNavy}>
        {alert.headline}
      </Text>
    </Card>
  );
}

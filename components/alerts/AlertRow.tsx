import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Alert} from '@hail/common/schemas/alerts';
import {Badge} from 'components/content/Badge';
import {Card} from 'components/content/Card';
import {Icon} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useTimeZone} from 'hooks/useTimeZone';
import {useUnits} from 'hooks/useUnits';
import {SPACING, useColors} from 'theme';
import {formatZonedTime} from 'utils/formatTime';
import {summarizeNames} from 'utils/summarizeNames';
import {describeAlertTiming, isAlertActive} from './alertStatus';
import {EventTitle} from './EventTitle';

interface AlertRowProps {
  alert: Alert;
  locationNames: string[];
  onPress: () => void;
}

export function AlertRow({alert, locationNames, onPress}: AlertRowProps): ReactElement {
  const colors = useColors();
  const now = useNow();
  const timeZone = useTimeZone(alert.timeZone);
  const isActive = isAlertActive(alert, now);
  const severityColors = colors.severity[alert.severity];
  const timing = describeAlertTiming(alert, useUnits(), now, timeZone);
  const origin = `${alert.source === 'nws' ? 'Issued' : 'Our estimate,'} ${formatZonedTime(alert.sentAt, now, timeZone)}`;
  return (
    <Touchable
      aria-label={`${[alert.event, alert.severity, ...locationNames, timing, origin].join(', ')}.`}
      onPress={onPress}>
      <Card isPadded={false}>
        <HStack gap="md" style={{paddingRight: SPACING.md}}>
          <View
            testID="severity-bar"
            style={{
              alignSelf: 'stretch',
              width: 8,
              backgroundColor: severityColors.background,
              opacity: isActive ? 1 : 0.35,
            }}
          />
          <VStack flex={1} gap="xs" style={{paddingVertical: SPACING.md}}>
            <EventTitle variant={isActive ? 'heading' : 'bodyBold'}>{alert.event}</EventTitle>
            {locationNames.length > 0 && (
              <Text variant={isActive ? 'bodyBold' : 'small'}>{summarizeNames(locationNames)}</Text>
            )}
            <Text variant="small" isSecondary={!isActive}>
              {timing}
            </Text>
            <HStack gap="sm" wrap style={{marginTop: SPACING.xs}}>
              <Badge label={alert.severity} colors={isActive ? severityColors : colors.tone.neutral} />
              <Text variant="caption" isSecondary>
                {origin}
              </Text>
            </HStack>
          </VStack>
          <Icon name="chevron-forward" size={18} />
        </HStack>
      </Card>
    </Touchable>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {isWarningEvent} from '@hail/common/alertCatalog';
import type {RootNavigation} from 'routes';
import {Icon} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {RADIUS, SPACING, useColors} from 'theme';
import {formatZonedTime} from 'utils/formatTime';
import type {ActiveAlert} from './locationStatus';

export function ActiveAlertButton({alert, timeZone}: {alert: ActiveAlert; timeZone: string}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const colors = useColors();
  const isWarning = isWarningEvent(alert.event);
  const {background, foreground} = isWarning ? colors.severity[alert.severity] : colors.tone.warning;
  const timing = `Until ${formatZonedTime(alert.expires, useNow(), timeZone)}`;
  return (
    <Touchable
      aria-label={`${alert.event}, ${timing}`}
      onPress={() => navigation.navigate('AlertDetail', {alertId: alert.id})}
      style={{backgroundColor: background, borderRadius: RADIUS.card, padding: SPACING.md}}>
      <HStack gap="md">
        <Icon name={isWarning ? 'warning' : 'notifications'} size={24} color={foreground} />
        <VStack flex={1}>
          <Text variant="bodyBold" color={foreground}>
            {alert.event}
          </Text>
          <Text variant="small" color={foreground}>
            {timing}
          </Text>
        </VStack>
        <Icon name="chevron-forward" color={foreground} />
      </HStack>
    </Touchable>
  );
}

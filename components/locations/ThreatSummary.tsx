import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {RootNavigation} from 'routes';
import {EventTitle} from 'components/alerts/EventTitle';
import {Notice} from 'components/content/Notice';
import {Icon} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';
import {FIXED_COLORS, RADIUS, SPACING, useColors} from 'theme';
import type {LocationStatus} from './locationStatus';
import {listThreats, type Threat} from './threats';

function ThreatBanner({threat, isPrimary}: {threat: Threat; isPrimary: boolean}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {title, details, severity, target} = threat;
  const {background, foreground} = useColors().severity[severity];

  function openTarget(): void {
    if ('alertId' in target) {
      navigation.navigate('AlertDetail', target);
    } else {
      navigation.navigate('LocationDetail', target);
    }
  }

  return (
    <Touchable aria-label={[`${title}.`, ...details].join(' ')} onPress={openTarget} style={styles.banner}>
      <VStack justify="center" style={{backgroundColor: background, padding: SPACING.sm}}>
        <Icon name={'alertId' in target ? 'warning' : 'thunderstorm'} size={24} color={foreground} />
      </VStack>
      <HStack flex={1} gap="xs" style={{padding: SPACING.md}}>
        <VStack flex={1} gap="xs">
          <EventTitle variant={isPrimary ? 'heading' : 'bodyBold'} color={FIXED_COLORS.onNavy}>
            {title}
          </EventTitle>
          {details.length > 0 && (
            <Text variant="small" color={FIXED_COLORS.onNavy}>
              {details.join(isPrimary ? '\n' : ' ')}
            </Text>
          )}
        </VStack>
        <Icon name="chevron-forward" color={FIXED_COLORS.secondaryOnNavy} />
      </HStack>
    </Touchable>
  );
}

export function ThreatSummary({statuses}: {statuses: LocationStatus[]}): ReactElement | null {
  const threats = listThreats(statuses, useUnits(), useNow());
  if (threats.length === 0) {
    // The card of a single location says the same.
    const isAllClear =
      statuses.length > 1 && statuses.every(({risk, alerts}) => risk === 'none' && alerts.length === 0);
    return isAllClear ? (
      <Notice tone="success" title={`No hail threats or alerts at your ${statuses.length} locations`} />
    ) : null;
  }
  return (
    <VStack gap="sm">
      {threats.map((threat, index) => (
        <ThreatBanner key={threat.title} threat={threat} isPrimary={index === 0} />
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: FIXED_COLORS.navy},
});

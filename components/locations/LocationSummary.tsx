import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {HailReason} from '@hail/common/schemas/hail';
import type {RootNavigation} from 'routes';
import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {VStack} from 'components/core/Stack';
import {ConditionsCard} from 'components/forecast/ConditionsCard';
import {Text} from 'components/text/Text';
import {useColors} from 'theme';
import {isCurrent, type Freshness} from 'utils/freshness';
import {ActiveAlertButton} from './ActiveAlertButton';
import {getRiskColors, HailRiskBadge} from './HailRiskBadge';
import type {LocationStatus} from './locationStatus';

function describeSource(reason: HailReason): string {
  switch (reason.source) {
    case 'storm':
      return `Our estimate from radar: a ${reason.probability}% chance of hail. It isn’t an official warning.`;
    case 'alert':
      return 'From a National Weather Service alert.';
    case 'outlook':
      return 'Our estimate from the Storm Prediction Center’s outlook. It isn’t an official warning.';
  }
}

/** The part of Location Detail that is about the present: alerts, hail risk, conditions and the Radar button. */
export function LocationSummary({status, freshness}: {status: LocationStatus; freshness: Freshness}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const riskColors = getRiskColors(status, useColors());
  const {id, timeZone, reason, explanation, advice, alerts, alertCountText, conditions} = status;
  return (
    <VStack gap="md">
      {!isCurrent(freshness) && <FreshnessNotice freshness={freshness} />}
      {alerts.map(alert => (
        <ActiveAlertButton key={alert.id} alert={alert} timeZone={timeZone} />
      ))}
      <Card accessible stripColor={riskColors.background}>
        <HailRiskBadge status={status} />
        <Text variant={reason ? 'heading' : 'body'}>{explanation}</Text>
        {advice !== null && <Text variant="bodyBold">{advice}</Text>}
        {reason && (
          <Text variant="small" isSecondary>
            {describeSource(reason)}
          </Text>
        )}
        {alerts.length === 0 && reason === null && (
          <Text variant="small" isSecondary>
            {alertCountText}
          </Text>
        )}
      </Card>
      <ConditionsCard conditions={conditions} timeZone={timeZone} />
      <Button
        icon="radio"
        label="Radar"
        onPress={() => navigation.popTo('Tabs', {screen: 'Radar', params: {locationId: id}})}
      />
    </VStack>
  );
}

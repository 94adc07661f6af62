import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Units} from '@hail/common/schemas/accounts';
import {Card} from 'components/content/Card';
import {Divider} from 'components/core/Divider';
import {Icon} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Touchable, type TouchableProps} from 'components/core/Touchable';
import {describeTemperature, describeWind, formatOptionalTemperature} from 'components/forecast/measurementText';
import {WindReading} from 'components/forecast/WindReading';
import {Text} from 'components/text/Text';
import {useUnits} from 'hooks/useUnits';
import {FONTS, SPACING, useColors} from 'theme';
import {BADGE_BY_RISK, getRiskColors, HailRiskBadge} from './HailRiskBadge';
import type {ActiveAlert, LocationStatus} from './locationStatus';

/** With less room than this for the name, the temperature moves below it. */
const MIN_NAME_WIDTH = 150;

/** Returns the count, with the most urgent event that the warning band does not already name. */
function describeAlerts({alerts, warning, alertCountText}: LocationStatus): string {
  if (warning !== undefined || alerts[0] === undefined) {
    return alertCountText;
  }
  return `${alertCountText}${alerts.length > 1 ? ', including' : ':'} ${alerts[0].event}`;
}

function buildAccessibilityLabel(status: LocationStatus, units: Units): string {
  const {name, warning, risk, explanation, conditions} = status;
  const phrases = [
    name,
    warning?.event,
    `hail risk ${BADGE_BY_RISK[risk].label}`,
    explanation,
    describeAlerts(status),
    describeTemperature('temperature', conditions?.tempC ?? null, units),
    conditions && describeWind(conditions, units),
  ];
  return `${phrases.filter(Boolean).join(', ')}.`;
}

function WarningBand({warning}: {warning: ActiveAlert}): ReactElement {
  const {background, foreground} = useColors().severity[warning.severity];
  return (
    <HStack gap="sm" style={[styles.band, {backgroundColor: background}]}>
      <Icon name="warning" color={foreground} />
      <Text variant="bodyBold" color={foreground}>
        {warning.event}
      </Text>
    </HStack>
  );
}

export function LocationCard({status, ...props}: {status: LocationStatus} & TouchableProps): ReactElement {
  const colors = useColors();
  const units = useUnits();
  const {name, warning, reason, explanation, alerts, conditions} = status;
  const {fontScale} = useWindowDimensions();
  const hasAlerts = alerts.length > 0;
  return (
    <Touchable aria-label={buildAccessibilityLabel(status, units)} pressedStyle={styles.pressed} {...props}>
      <Card isPadded={false} stripColor={warning ? undefined : getRiskColors(status, colors).background}>
        {warning && <WarningBand warning={warning} />}
        <VStack gap="sm" style={styles.body}>
          <HStack gap="md" justify="space-between" align="flex-start" wrap>
            <VStack gap="sm" style={{flexBasis: MIN_NAME_WIDTH * fontScale, flexGrow: 1, flexShrink: 1}}>
              <Text variant="heading">{name}</Text>
              <HailRiskBadge status={status} />
            </VStack>
            <Text variant="title" style={styles.temperature}>
              {formatOptionalTemperature(conditions?.tempC ?? null, units)}
            </Text>
          </HStack>
          <Text variant={reason ? 'bodyBold' : 'small'} isSecondary={!reason}>
            {explanation}
          </Text>
        </VStack>
        <Divider />
        <HStack gap="sm" justify="space-between" wrap style={styles.band}>
          <HStack gap="xs" style={{flexShrink: 1}}>
            <Icon name={hasAlerts ? 'notifications' : 'notifications-outline'} size={16} />
            <Text variant={hasAlerts ? 'smallBold' : 'small'} isSecondary={!hasAlerts}>
              {describeAlerts(status)}
            </Text>
          </HStack>
          {conditions && <WindReading wind={conditions} />}
        </HStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  band: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  body: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  // The default pressed state is translucent, and it would last for the whole of a drag.
  pressed: {transform: [{scale: 0.98}]},
  temperature: {fontFamily: FONTS.regular, flexShrink: 0},
});

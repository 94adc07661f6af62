import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import type {Plan} from 'services/types';
import {RADIUS, SPACING, useColors} from 'theme';

const TEXT_BY_PLAN = {monthly: {name: 'Monthly', period: 'month'}, yearly: {name: 'Yearly', period: 'year'}};

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({plan, isSelected, onSelect}: PlanOptionProps): ReactElement {
  const colors = useColors();
  const {name, period} = TEXT_BY_PLAN[plan.id];
  const colorStyle = isSelected
    ? {backgroundColor: colors.tone.info.background, borderColor: colors.primary}
    : {backgroundColor: colors.card, borderColor: colors.border};
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${plan.displayPrice} a ${period}`}
      onPress={onSelect}
      style={[styles.option, colorStyle]}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? colors.primary : colors.control}
      />
      <HStack flex={1} gap="xs" justify="space-between" wrap>
        <Text variant="bodyBold">{name}</Text>
        <Text variant="small" isSecondary>
          <Text variant="bodyBold">{plan.displayPrice}</Text> a {period}
        </Text>
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
});

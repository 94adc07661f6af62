import {useState, type ReactElement} from 'react';

import type {PlanId} from '@hail/common/schemas/billing';
import {Button} from 'components/content/Button';
import {LoadingState} from 'components/content/LoadingState';
import {Notice} from 'components/content/Notice';
import {VStack} from 'components/core/Stack';
import {usePlans} from 'hooks/usePlans';
import {usePurchasePlan} from 'hooks/usePurchasePlan';
import {describeError} from 'network/describeError';
import {PlanOption} from './PlanOption';

/** The store's plans and the button that buys the selected one. */
export function PurchaseForm(): ReactElement {
  const {status, data: plans = [], refresh} = usePlans();
  const purchase = usePurchasePlan();
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(plan => plan.id === preferredPlanId) ?? plans[0];

  if (status === 'loading') {
    return <LoadingState label="Loading plans…" />;
  }
  if (!selectedPlan) {
    return (
      <VStack gap="lg">
        <Notice
          tone="error"
          title="Couldn’t load the plans"
          message="The store can’t be reached. Check your connection and try again."
        />
        <Button icon="refresh" label="Try again" onPress={() => void refresh()} />
      </VStack>
    );
  }
  return (
    <VStack gap="lg">
      <VStack role="radiogroup" aria-label="Plan" gap="sm">
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setPreferredPlanId(plan.id)}
          />
        ))}
      </VStack>
      {purchase.error && (
        <Notice tone="error" title="Your subscription isn’t active" message={describeError(purchase.error)} />
      )}
      {purchase.data === 'pending' && (
        <Notice
          tone="info"
          title="Your purchase is pending"
          message="Your subscription starts as soon as the store approves the payment."
        />
      )}
      <Button label="Subscribe" isBusy={purchase.isPending} onPress={() => purchase.mutate(selectedPlan.id)} />
    </VStack>
  );
}

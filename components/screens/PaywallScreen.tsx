import {useEffect, type ReactElement} from 'react';

import type {RootScreenProps} from 'routes';
import {AccountSection} from 'components/account/AccountSection';
import {BenefitList} from 'components/account/BenefitList';
import {LegalLinks} from 'components/account/LegalLinks';
import {PurchaseForm} from 'components/account/PurchaseForm';
import {RestoreButton} from 'components/account/RestoreButton';
import {Button} from 'components/content/Button';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {Notice} from 'components/content/Notice';
import {ScrollScreen} from 'components/core/Screen';
import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useSignInState} from 'hooks/useSignInState';
import {useUser} from 'hooks/useUser';

export function PaywallScreen({navigation}: RootScreenProps<'Paywall'>): ReactElement {
  const hasLapsed = Boolean(useUser()?.entitlementExpiresAt);
  const isVerificationExpected = useSignInState().intent === 'verifyOwner' && !hasLapsed;

  // Owner Verification opens above this screen, so that going back leads to the plans and to sign-out.
  useEffect(() => {
    if (isVerificationExpected) {
      navigation.navigate('OwnerVerification');
    }
  }, [isVerificationExpected, navigation]);

  return (
    <ScrollScreen>
      {hasLapsed ? (
        <Notice
          tone="warning"
          title="Your subscription has ended"
          message="Monitoring is paused and you won’t get alerts. Your locations are saved; subscribe to resume."
        />
      ) : (
        <BenefitList />
      )}
      <VStack gap="sm">
        <PurchaseForm />
        <Button variant="secondary" label="I own a system" onPress={() => navigation.navigate('OwnerVerification')} />
        <RestoreButton />
        <Text variant="caption" isSecondary align="center">
          Payment is charged to your store account. Your plan renews automatically at the price shown unless you cancel
          it in the store’s subscription settings at least 24 hours before the period ends.
        </Text>
        <LegalLinks />
      </VStack>
      <ListSection title="Free for everyone">
        <ListRow
          icon="map-outline"
          title="See today’s hail outlook"
          onPress={() => navigation.navigate('HailOutlook')}
        />
      </ListSection>
      <AccountSection />
    </ScrollScreen>
  );
}

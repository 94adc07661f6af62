import type {ReactElement} from 'react';

import {AccountSection} from 'components/account/AccountSection';
import {ScrollScreen} from 'components/core/Screen';
import {AboutSection} from 'components/settings/AboutSection';
import {NotificationSection} from 'components/settings/NotificationSection';
import {QuietHoursSection} from 'components/settings/QuietHoursSection';
import {SubscriptionSection} from 'components/settings/SubscriptionSection';
import {UnitsSection} from 'components/settings/UnitsSection';
import {useUser} from 'hooks/useUser';
import {SPACING} from 'theme';

export function SettingsScreen(): ReactElement | null {
  const user = useUser();
  if (user === null) {
    return null;
  }
  return (
    <ScrollScreen contentContainerStyle={{gap: SPACING.xl}}>
      <NotificationSection />
      <QuietHoursSection user={user} />
      <UnitsSection user={user} />
      <SubscriptionSection user={user} />
      <AccountSection />
      <AboutSection />
    </ScrollScreen>
  );
}

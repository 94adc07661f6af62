import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {User} from '@hail/common/schemas/accounts';
import type {RootNavigation} from 'routes';
import {useOpenUrl} from 'components/account/useOpenUrl';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {Icon} from 'components/core/Icon';
import {useServices} from 'hooks/useServices';
import {formatDate} from 'utils/formatTime';

export function SubscriptionSection({user: {entitlement, subscription}}: {user: User}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {billing, locale} = useServices();
  const openUrl = useOpenUrl();
  const isOwner = entitlement === 'owner';
  const isSubscribed = !isOwner || subscription !== undefined;
  const periodEnd =
    subscription &&
    `${subscription.willRenew ? 'Renews' : 'Ends'} on ${formatDate(subscription.periodEndsAt, locale.getTimeZone())}`;

  return (
    <ListSection
      title="Subscription"
      footer={
        isOwner && subscription?.willRenew
          ? 'Owners don’t need a subscription. Cancel yours to stop paying.'
          : undefined
      }>
      {isOwner && (
        <ListRow icon="shield-checkmark-outline" title="System owner" subtitle="Free access that never expires" />
      )}
      {isSubscribed && <ListRow icon="checkmark-circle-outline" title="Subscribed" subtitle={periodEnd} />}
      {isSubscribed && (
        <ListRow
          role="link"
          icon="card-outline"
          title="Manage subscription"
          accessory={<Icon name="open-outline" size={18} />}
          onPress={() => openUrl(billing.manageSubscriptionUrl)}
        />
      )}
      {!isOwner && (
        <ListRow
          icon="shield-checkmark-outline"
          title="I own a system"
          subtitle="Owners use the app free"
          onPress={() => navigation.navigate('OwnerVerification')}
        />
      )}
    </ListSection>
  );
}

import type {ReactElement} from 'react';

import type {RootScreenProps} from 'routes';
import {AlertDetails} from 'components/alerts/AlertDetails';
import {Button} from 'components/content/Button';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {IllustratedState} from 'components/content/IllustratedState';
import {PendingResourceState} from 'components/content/PendingResourceState';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {ScrollScreen} from 'components/core/Screen';
import {useAlert} from 'hooks/useAlert';
import {useAlerts} from 'hooks/useAlerts';
import {computeFreshness, isCurrent} from 'utils/freshness';

export function AlertDetailScreen({navigation, route}: RootScreenProps<'AlertDetail'>): ReactElement {
  const resource = useAlert(route.params.alertId);
  // Only the list's response says how old the server's NWS data is.
  const freshness = computeFreshness(resource, useAlerts().data);

  function renderContent(): ReactElement {
    switch (resource.status) {
      case 'ready':
        return (
          <>
            {!isCurrent(freshness) && <FreshnessNotice freshness={freshness} />}
            <AlertDetails alert={resource.data} />
          </>
        );
      case 'notFound':
        return (
          <IllustratedState
            illustration="search"
            title="Alert no longer available"
            message="It ended more than 48 hours ago, or it doesn’t cover any of your locations now.">
            <Button
              variant="secondary"
              label="See current alerts"
              onPress={() => navigation.popTo('Tabs', {screen: 'Alerts'})}
            />
          </IllustratedState>
        );
      default:
        return <PendingResourceState resource={resource} subject="this alert" />;
    }
  }

  // A second notification tap changes only the parameters, and the key returns the scroll position to the title.
  return (
    <ScrollScreen key={route.params.alertId} refreshControl={<PullToRefresh onRefresh={resource.refresh} />}>
      {renderContent()}
    </ScrollScreen>
  );
}

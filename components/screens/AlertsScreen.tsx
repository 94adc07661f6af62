import type {ReactElement} from 'react';

import {AlertList} from 'components/alerts/AlertList';
import {buildAlertListItems} from 'components/alerts/alertStatus';
import {NoAlertsState} from 'components/alerts/NoAlertsState';
import {PendingResourceState} from 'components/content/PendingResourceState';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {Screen, ScrollScreen} from 'components/core/Screen';
import {useAlerts} from 'hooks/useAlerts';
import {useNow} from 'hooks/useNow';
import {computeFreshness} from 'utils/freshness';

export function AlertsScreen(): ReactElement {
  const resource = useAlerts();
  const items = buildAlertListItems(resource.data?.alerts ?? [], useNow());
  const freshness = computeFreshness(resource, resource.data);
  if (items.length > 0) {
    return (
      <Screen>
        <AlertList items={items} freshness={freshness} onRefresh={resource.refresh} />
      </Screen>
    );
  }
  return (
    <ScrollScreen refreshControl={<PullToRefresh onRefresh={resource.refresh} />}>
      {resource.status === 'ready' ? (
        <NoAlertsState freshness={freshness} onRetry={resource.refresh} />
      ) : (
        <PendingResourceState resource={resource} subject="your alerts" />
      )}
    </ScrollScreen>
  );
}

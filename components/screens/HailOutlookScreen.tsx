import {useState, type ReactElement} from 'react';

import {OUTLOOK_MAX_AGE_MS} from '@hail/common/durations';
import {Button} from 'components/content/Button';
import {IllustratedState} from 'components/content/IllustratedState';
import {LoadFailureState} from 'components/content/LoadFailureState';
import {LoadingState} from 'components/content/LoadingState';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {ScrollScreen} from 'components/core/Screen';
import {OutlookContent} from 'components/outlook/OutlookContent';
import {useHailOutlook} from 'hooks/useHailOutlook';
import {useIsScreenVisible} from 'hooks/useIsScreenVisible';
import {useNow} from 'hooks/useNow';

export function HailOutlookScreen(): ReactElement {
  const outlook = useHailOutlook(useIsScreenVisible());
  const now = useNow();
  // The image failure belongs to one response, so that every refresh requests the image again.
  const [failedResponseTimeMs, setFailedResponseTimeMs] = useState<number>();
  const responseTimeMs = outlook.updatedAt?.getTime();
  const retryLoading = (): void => void outlook.refresh();

  function renderContent(): ReactElement {
    if (outlook.status === 'loading') {
      return <LoadingState label="Loading the hail outlook…" />;
    }
    if (outlook.isOffline || outlook.status === 'error' || (outlook.data && failedResponseTimeMs === responseTimeMs)) {
      return <LoadFailureState subject="the hail outlook" isOffline={outlook.isOffline} onRetry={retryLoading} />;
    }
    if (!outlook.data || now.getTime() - Date.parse(outlook.data.issuedAt) > OUTLOOK_MAX_AGE_MS) {
      return (
        <IllustratedState
          illustration="error"
          title="Forecast unavailable"
          message="We don’t have today’s hail outlook from the weather service. Hail may still be possible.">
          <Button variant="secondary" icon="refresh" label="Try again" onPress={retryLoading} />
        </IllustratedState>
      );
    }
    return <OutlookContent outlook={outlook.data} onImageError={() => setFailedResponseTimeMs(responseTimeMs)} />;
  }

  return <ScrollScreen refreshControl={<PullToRefresh onRefresh={outlook.refresh} />}>{renderContent()}</ScrollScreen>;
}

import {useState, type ReactElement} from 'react';

import type {TabScreenProps} from 'routes';
import {LoadFailureState} from 'components/content/LoadFailureState';
import {LoadingState} from 'components/content/LoadingState';
import {ScrollScreen} from 'components/core/Screen';
import {RadarMap} from 'components/radar/RadarMap';
import {useIsForeground} from 'hooks/useIsForeground';
import {useIsScreenVisible} from 'hooks/useIsScreenVisible';
import {useRadarFrames} from 'hooks/useRadarFrames';

export function RadarScreen({navigation, route}: TabScreenProps<'Radar'>): ReactElement {
  const isVisible = useIsScreenVisible();
  // The list also refreshes behind another tab, because the server refuses the tiles of an old list.
  const frameList = useRadarFrames(useIsForeground());
  const [attemptCount, setAttemptCount] = useState(0);

  // A new map requests the style and the tiles that failed again.
  function retryLoading(): void {
    setAttemptCount(attemptCount + 1);
    void frameList.refresh();
  }

  if (frameList.status === 'loading') {
    return (
      <ScrollScreen>
        <LoadingState label="Loading radar…" />
      </ScrollScreen>
    );
  }
  if (frameList.status !== 'ready' || frameList.isOffline) {
    return (
      <ScrollScreen>
        <LoadFailureState subject="the radar" isOffline={frameList.isOffline} onRetry={retryLoading} />
      </ScrollScreen>
    );
  }
  return (
    <RadarMap
      key={attemptCount}
      frames={frameList.data.frames}
      isStale={frameList.data.isStale || frameList.isOutdated}
      target={route.params}
      isVisible={isVisible}
      onClearTarget={() => navigation.replaceParams({})}
      onRetry={retryLoading}
    />
  );
}

import type {ReactElement} from 'react';

import {Notice} from 'components/content/Notice';

interface RadarNoticeProps {
  isFrameMissing: boolean;
  isRadarDelayed: boolean;
  isStormTrackingDelayed: boolean;
}

/** Names the most serious reason why an empty map might not mean clear weather. */
export function RadarNotice({
  isFrameMissing,
  isRadarDelayed,
  isStormTrackingDelayed,
}: RadarNoticeProps): ReactElement | null {
  if (isFrameMissing) {
    return <Notice tone="warning" title="No radar image for this time" />;
  }
  if (isRadarDelayed) {
    return <Notice tone="warning" icon="time" title="Radar is delayed" />;
  }
  if (isStormTrackingDelayed) {
    return <Notice tone="warning" icon="time" title="Hail tracking is delayed" />;
  }
  return null;
}

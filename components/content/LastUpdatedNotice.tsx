import type {ReactElement} from 'react';

import {Text} from 'components/text/Text';
import {formatTimeWithDay} from 'utils/formatTime';
import {Notice} from './Notice';

interface LastUpdatedNoticeProps {
  updatedAt: Date | string | number;
  now: Date;
  /** The device's time zone. */
  timeZone: string;
  isOffline: boolean;
  isStale: boolean;
}

/** "Last updated 3:42 PM": a caption while the data is current, and a banner when it is offline or stale. */
export function LastUpdatedNotice({
  updatedAt,
  now,
  timeZone,
  isOffline,
  isStale,
}: LastUpdatedNoticeProps): ReactElement {
  const title = `Last updated ${formatTimeWithDay(updatedAt, now, timeZone)}`;
  if (isOffline) {
    const message = 'You’re offline. The weather may have changed since then.';
    return <Notice tone={isStale ? 'warning' : 'neutral'} icon="cloud-offline" title={title} message={message} />;
  }
  if (isStale) {
    return (
      <Notice tone="warning" icon="time" title={title} message="Weather data is delayed and may be out of date." />
    );
  }
  return (
    <Text variant="caption" isSecondary align="center">
      {title}
    </Text>
  );
}

import type {ReactElement} from 'react';

import {Text} from 'components/text/Text';
import {useNow} from 'hooks/useNow';
import {useTimeZone} from 'hooks/useTimeZone';
import {formatTimeWithDay} from 'utils/formatTime';
import type {Freshness} from 'utils/freshness';
import {Notice} from './Notice';

/** "Last updated 3:42 PM": a caption while the data is current, and a banner when it is offline or stale. */
export function FreshnessNotice({freshness}: {freshness: Freshness}): ReactElement | null {
  const now = useNow();
  const timeZone = useTimeZone();
  const {updatedAt, isOffline, isStale} = freshness;
  if (updatedAt === null) {
    return null;
  }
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

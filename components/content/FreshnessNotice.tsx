import type {ReactElement} from 'react';

import {useNow} from 'hooks/useNow';
import {useTimeZone} from 'hooks/useTimeZone';
import type {Freshness} from 'utils/freshness';
import {LastUpdatedNotice} from './LastUpdatedNotice';

export function FreshnessNotice({freshness}: {freshness: Freshness}): ReactElement | null {
  const now = useNow();
  const timeZone = useTimeZone();
  const {updatedAt, ...flags} = freshness;
  return updatedAt && <LastUpdatedNotice updatedAt={updatedAt} now={now} timeZone={timeZone} {...flags} />;
}

import type {ReactElement} from 'react';

import type {Resource} from 'hooks/useResource';
import {LoadFailureState} from './LoadFailureState';
import {LoadingState} from './LoadingState';

interface PendingResourceStateProps {
  resource: Resource<unknown>;
  /** What is being loaded, as it reads inside a sentence: "your alerts". */
  subject: string;
}

/** The loading, offline or error state of a `resource` that has no data. */
export function PendingResourceState({resource, subject}: PendingResourceStateProps): ReactElement {
  return resource.status === 'loading' ? (
    <LoadingState label={`Loading ${subject}…`} />
  ) : (
    <LoadFailureState subject={subject} isOffline={resource.isOffline} onRetry={resource.refresh} />
  );
}

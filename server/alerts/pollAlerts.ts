import {OTHER_EMERGENCY_TYPE} from '@hail/common/alertCatalog';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {createArea} from '../geometry/area';
import {groupBy} from '../groupBy';
import {requestAreaEvaluation} from '../monitoring/evaluationQueue';
import {fetchAlertFeed, type AlertFeed} from '../noaa/alertFeed';
import {
  incrementSourceVersion,
  isStale,
  loadSourceStatuses,
  MAX_CLOCK_SKEW_MS,
  updateSourceStatus,
} from '../noaa/sourceStatus';
import {getAlertPriority} from '../notifications/priority';
import {selectCurrentMessages} from './currentMessages';
import {insertNewMessages, removeOtherMessages, restoreMessages, type MessageSummary} from './messageStore';

/** Throws for a response, typically from a lagging CDN node, that is older than the last accepted one. */
async function assertFeedIsInOrder(database: Database, {updatedAt}: AlertFeed, now: Date): Promise<void> {
  const acceptedAt = (await loadSourceStatuses(database)).alerts.contentUpdatedAt;
  if (acceptedAt !== null && updatedAt < acceptedAt && acceptedAt.getTime() <= now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new Error(`Alert feed updated ${updatedAt.toISOString()} precedes the accepted ${acceptedAt.toISOString()}`);
  }
}

async function requestEvaluations(database: Database, messages: MessageSummary[]): Promise<void> {
  for (const [priority, group] of groupBy(messages, getAlertPriority)) {
    const rings = group.flatMap(({geometry}) => (geometry ? createArea(geometry).coordinates.flat() : []));
    const zoneKeys = [...new Set(group.flatMap(message => message.zoneKeys))];
    await requestAreaEvaluation(database, {rings, zoneKeys}, priority);
  }
}

/** Makes the stored messages match `feed` and queues the evaluation of the areas that changed. Returns the new messages. */
async function applyFeed(transaction: Database, feed: AlertFeed, now: Date): Promise<MessageSummary[]> {
  await assertFeedIsInOrder(transaction, feed, now);
  // An outdated body counts as a failed poll and ends no alert. A message that is new to us is still delivered.
  const isOutdated = isStale(feed.updatedAt, now);
  await updateSourceStatus(transaction, 'alerts', {
    contentUpdatedAt: feed.updatedAt,
    lastSuccessAt: isOutdated ? undefined : now,
  });

  const currentMessages = selectCurrentMessages(feed.messages, now);
  const currentIds = currentMessages.map(message => message.id);
  const added = await insertNewMessages(transaction, currentMessages);
  const restored = await restoreMessages(transaction, currentIds);
  const removed = isOutdated ? [] : await removeOtherMessages(transaction, [...currentIds, ...feed.malformedIds], now);

  if (added.length + restored.length + removed.length > 0) {
    await incrementSourceVersion(transaction, 'alerts');
    // The end of an alert sends nothing, but it can lower the hail risk. The end of a cancellation can restore an alert.
    const relevantRemoved = removed.filter(message => message.hailRisk !== 'none' || message.action === 'cancel');
    await requestEvaluations(transaction, [...added, ...restored, ...relevantRemoved]);
  }
  return added;
}

export async function pollAlerts({database, noaa, logger, getNow}: ServerContext): Promise<void> {
  const feed = await fetchAlertFeed(noaa.nws);
  const addedMessages = await database.transaction().execute(transaction => applyFeed(transaction, feed, getNow()));

  if (feed.malformedIds.length > 0) {
    logger.warn({alertIds: feed.malformedIds}, 'Skipped malformed alerts');
  }
  for (const {id, event, typeCodes} of addedMessages) {
    if (typeCodes.includes(OTHER_EMERGENCY_TYPE.code)) {
      logger.warn({alertId: id, event}, 'Alert event is missing from the catalog');
    }
  }
}

import type {Position} from '@hail/common/schemas/primitives';
import {containsPosition, createArea} from '../geometry/area';
import {createSpatialIndex} from '../geometry/spatialIndex';
import {groupBy} from '../groupBy';
import type {MessageSummary} from './messageStore';

export interface ZonedPosition extends Position {
  zoneKeys: string[];
}

export interface AlertIndex<Message extends MessageSummary = MessageSummary> {
  /** Returns the messages whose polygon or zones cover `position`, newest first. */
  findCoveringMessages: (position: ZonedPosition) => Message[];
}

/** Newest first. A partial cancellation and its continuation share a time and a polygon; the continuation wins. */
export function compareMessages(a: MessageSummary, b: MessageSummary): number {
  return (
    b.sentAt.getTime() - a.sentAt.getTime() ||
    Number(a.action === 'cancel') - Number(b.action === 'cancel') ||
    Number(a.id < b.id) - Number(a.id > b.id)
  );
}

export function createAlertIndex<Message extends MessageSummary>(messages: Message[]): AlertIndex<Message> {
  const polygons = messages.flatMap(message =>
    message.geometry ? [{message, area: createArea(message.geometry)}] : [],
  );
  const polygonIndex = createSpatialIndex(polygons, ({area}) => area.bbox);
  const zones = messages.flatMap(message => message.zoneKeys.map(zoneKey => ({message, zoneKey})));
  const zonesByKey = groupBy(zones, zone => zone.zoneKey);

  return {
    findCoveringMessages: position => {
      const coveringMessages = polygonIndex
        .findCandidates(position)
        .filter(({area}) => containsPosition(area, position))
        .map(({message}) => message);
      for (const zoneKey of position.zoneKeys) {
        for (const {message} of zonesByKey.get(zoneKey) ?? []) {
          if (!coveringMessages.includes(message)) {
            coveringMessages.push(message);
          }
        }
      }
      return coveringMessages.sort(compareMessages);
    },
  };
}

/**
 * Returns one message per event that is active at `position`. The event's newest message that covers the position
 * decides, so a cancellation ends the event only in its own area.
 */
export function findActiveAlerts(index: AlertIndex, position: ZonedPosition, now: Date): MessageSummary[] {
  const messages = index.findCoveringMessages(position);
  return messages.filter(message => {
    const isNewestOfEvent = messages.find(other => other.eventKey === message.eventKey) === message;
    return isNewestOfEvent && message.action !== 'cancel' && message.endsAt.getTime() > now.getTime();
  });
}

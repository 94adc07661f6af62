import type {AlertMessage} from '../noaa/alertMessage';

/** A cancellation with an area ends its event only there (see alertIndex.ts), so it replaces no message. */
function replacesReferencedMessages({action, geometry, zoneKeys}: AlertMessage): boolean {
  return action !== 'cancel' || (geometry === null && zoneKeys.length === 0);
}

/** Returns the messages of a feed that are in force: neither replaced by another one nor past their end. */
export function selectCurrentMessages<Message extends AlertMessage>(messages: Message[], now: Date): Message[] {
  const replacedIds = new Set(messages.filter(replacesReferencedMessages).flatMap(message => message.referencedIds));
  return messages.filter(({id, action, endsAt}) => !replacedIds.has(id) && (action === 'cancel' || endsAt > now));
}

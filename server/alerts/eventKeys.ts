import type {AlertMessage, ParsedAlertMessage} from '../noaa/alertMessage';
import type {AlertMessageRow} from './tables';

export type RelatedMessage = Pick<AlertMessageRow, 'id' | 'vtecKey' | 'referencedIds' | 'eventKey'>;
type KeyedMessage = AlertMessage & {eventKey: string};

function findEventKey(message: ParsedAlertMessage, eventKeyByIdentifier: Map<string, string>): string {
  const {id, vtecKey, referencedIds} = message;
  if (vtecKey !== null) {
    // VTEC numbers restart each year, and an event that began in December keeps its number in January.
    const existingKey = message.isNewEvent ? undefined : eventKeyByIdentifier.get(vtecKey);
    return existingKey ?? `${vtecKey}.${message.sentAt.getUTCFullYear()}`;
  }
  const [existingKey] = [id, ...referencedIds].flatMap(identifier => eventKeyByIdentifier.get(identifier) ?? []);
  return existingKey ?? id;
}

/**
 * Gives each of `newMessages` the key of its event, identified by VTEC, else by references.
 * `storedMessages`, oldest first, are those that share a VTEC key, an id or a reference with them.
 */
export function assignEventKeys(newMessages: ParsedAlertMessage[], storedMessages: RelatedMessage[]): KeyedMessage[] {
  const eventKeyByIdentifier = new Map<string, string>();
  function registerMessage({id, vtecKey, referencedIds, eventKey}: RelatedMessage): void {
    [id, vtecKey ?? id, ...referencedIds].forEach(identifier => eventKeyByIdentifier.set(identifier, eventKey));
  }
  storedMessages.forEach(registerMessage);

  return newMessages
    .toSorted((a, b) => a.sentAt.getTime() - b.sentAt.getTime())
    .map(parsedMessage => {
      const {isNewEvent, ...message} = parsedMessage;
      const keyedMessage = {...message, eventKey: findEventKey(parsedMessage, eventKeyByIdentifier)};
      registerMessage(keyedMessage);
      return keyedMessage;
    });
}

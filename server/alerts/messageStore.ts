import {sql} from 'kysely';

import {insertRows} from '../database/bulkInsert';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {createArea, formatBox} from '../geometry/area';
import type {ParsedAlertMessage} from '../noaa/alertMessage';
import {createAlertIndex, type AlertIndex} from './alertIndex';
import {assignEventKeys, type RelatedMessage} from './eventKeys';
import type {AlertMessageRow} from './tables';

export const MESSAGE_SUMMARY_COLUMNS = [
  'id',
  'eventKey',
  'action',
  'event',
  'typeCodes',
  'severity',
  'urgency',
  'maxHailSizeIn',
  'hailRisk',
  'damageLevel',
  'geometry',
  'zoneKeys',
  'sentAt',
  'startsAt',
  'endsAt',
] as const;

/** A stored message without its long texts. */
export type MessageSummary = Pick<AlertMessageRow, (typeof MESSAGE_SUMMARY_COLUMNS)[number]>;

export async function loadAlertIndex(database: Database): Promise<AlertIndex> {
  const messages = await database
    .selectFrom('alertMessages')
    .select(MESSAGE_SUMMARY_COLUMNS)
    .where('removedAt', 'is', null)
    .execute();
  return createAlertIndex(messages);
}

function loadRelatedMessages(database: Database, messages: ParsedAlertMessage[]): Promise<RelatedMessage[]> {
  const vtecKeys = messages.flatMap(message => message.vtecKey ?? []);
  const ids = messages
    .filter(message => message.vtecKey === null)
    .flatMap(message => [message.id, ...message.referencedIds]);
  return database
    .selectFrom('alertMessages')
    .select(['id', 'vtecKey', 'referencedIds', 'eventKey'])
    .where(sql<boolean>`vtec_key = ANY(${vtecKeys}) OR id = ANY(${ids}) OR referenced_ids && ${ids}`)
    .orderBy('sentAt')
    .execute();
}

/** Stores those of `messages` that are not stored yet, and returns them. The content of an id never changes. */
export async function insertNewMessages(database: Database, messages: ParsedAlertMessage[]): Promise<MessageSummary[]> {
  const ids = messages.map(message => message.id);
  const storedRows = await database.selectFrom('alertMessages').select('id').where(isAnyOf('id', ids)).execute();
  const storedIds = new Set(storedRows.map(row => row.id));
  const newMessages = messages.filter(message => !storedIds.has(message.id));
  if (newMessages.length === 0) {
    return [];
  }
  const rows = assignEventKeys(newMessages, await loadRelatedMessages(database, newMessages)).map(message => ({
    ...message,
    bounds: message.geometry && formatBox(createArea(message.geometry).bbox),
  }));
  await insertRows(database, 'alertMessages', rows);
  return rows;
}

/** Makes the removed messages among `ids` current again, and returns them. */
export function restoreMessages(database: Database, ids: string[]): Promise<MessageSummary[]> {
  return database
    .updateTable('alertMessages')
    .set({removedAt: null})
    .where(isAnyOf('id', ids))
    .where('removedAt', 'is not', null)
    .returning(MESSAGE_SUMMARY_COLUMNS)
    .execute();
}

/** Marks the current messages other than `retainedIds` as removed, and returns them. */
export function removeOtherMessages(database: Database, retainedIds: string[], now: Date): Promise<MessageSummary[]> {
  return database
    .updateTable('alertMessages')
    .set({removedAt: now})
    .where('removedAt', 'is', null)
    .where(builder => builder.not(isAnyOf('id', retainedIds)))
    .returning(MESSAGE_SUMMARY_COLUMNS)
    .execute();
}

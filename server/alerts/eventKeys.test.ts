import {expect, test} from 'vitest';

import {assignEventKeys} from './eventKeys';

const VTEC_KEY = 'KOUN.WS.W.0001';
const DECEMBER_MESSAGE = {id: 'december', vtecKey: VTEC_KEY, referencedIds: [], eventKey: `${VTEC_KEY}.2026`};

function buildMessage(overrides) {
  return {
    id: 'new',
    vtecKey: null,
    referencedIds: [],
    isNewEvent: false,
    sentAt: new Date('2027-01-01T06:00:00Z'),
    ...overrides,
  };
}

test('keeps the key of a VTEC event that continues into the next year', () => {
  const [message] = assignEventKeys([buildMessage({vtecKey: VTEC_KEY})], [DECEMBER_MESSAGE]);
  expect(message.eventKey).toBe(DECEMBER_MESSAGE.eventKey);
});

test('assigns a new key when a NEW event reuses the number of the previous year', () => {
  const [message] = assignEventKeys([buildMessage({vtecKey: VTEC_KEY, isNewEvent: true})], [DECEMBER_MESSAGE]);
  expect(message.eventKey).toBe(`${VTEC_KEY}.2027`);
});

test('inherits the key of a referenced message without VTEC', () => {
  const stored = {id: 'second', vtecKey: null, referencedIds: ['first'], eventKey: 'first'};
  expect(assignEventKeys([buildMessage({referencedIds: ['second']})], [stored])[0].eventKey).toBe('first');
});

test('gives one key to two updates of a message that was never received', () => {
  const [first, second] = assignEventKeys(
    [buildMessage({id: 'a', referencedIds: ['missed']}), buildMessage({id: 'b', referencedIds: ['missed']})],
    [],
  );
  expect(second.eventKey).toBe(first.eventKey);
});

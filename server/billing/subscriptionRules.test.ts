import {addDays, addHours, addMinutes} from 'date-fns';
import {expect, test} from 'vitest';

import {computeSubscriptionState} from './subscriptionRules';

const NOW = new Date('2027-07-20T20:00:00Z');

function computeState(fields) {
  return computeSubscriptionState(
    {purchaseToken: '1', isActive: true, isSandbox: false, willRenew: true, ...fields},
    NOW,
  );
}

test('schedules a daily check during the period', () => {
  expect(computeState({periodEndsAt: addDays(NOW, 10)}).checkDueAt).toEqual(addHours(NOW, 24));
});

test('schedules a check at the end of the period', () => {
  expect(computeState({periodEndsAt: addHours(NOW, 3)}).checkDueAt).toEqual(addHours(NOW, 3));
});

test('keeps a renewal in progress active and checks it again in 5 minutes', () => {
  expect(computeState({periodEndsAt: NOW})).toMatchObject({isActive: true, checkDueAt: addMinutes(NOW, 5)});
});

test('ends a cancelled subscription with its period', () => {
  expect(computeState({periodEndsAt: NOW, willRenew: false}).isActive).toBe(false);
});

test('schedules no check 120 days after an inactive subscription ended', () => {
  expect(computeState({isActive: false, periodEndsAt: addHours(NOW, -120 * 24)}).checkDueAt).toBeNull();
});

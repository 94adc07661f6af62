import {formatTimeWithDay} from './formatTime';

// Thursday, 9 PM in Chicago; already Friday in UTC.
const NOW = new Date('2027-05-21T02:00:00Z');

describe('formatTimeWithDay', () => {
  test('omits the day on the same calendar date in the time zone', () => {
    expect(formatTimeWithDay('2027-05-20T20:42:00Z', NOW, 'America/Chicago')).toBe('3:42 PM');
  });

  test('adds the weekday after local midnight', () => {
    expect(formatTimeWithDay('2027-05-21T05:00:00Z', NOW, 'America/Chicago')).toBe('Fri 12:00 AM');
  });

  test('adds the date when the weekday would be ambiguous', () => {
    expect(formatTimeWithDay('2027-05-13T20:42:00Z', NOW, 'America/Chicago')).toBe('May 13, 3:42 PM');
  });
});

import {formatFrameAge} from './formatFrameAge';

test.each([
  ['20:01', 'Just now'],
  ['20:00', 'Just now'],
  ['19:20', '40 min ago'],
  ['19:00', '1 hr ago'],
  ['18:10', '1 hr 50 min ago'],
])('formats a frame of %s at 20:00 as "%s"', (time, expectedText) => {
  expect(formatFrameAge(`2027-05-20T${time}:00.000Z`, new Date('2027-05-20T20:00:00Z'))).toBe(expectedText);
});

import {expect, test} from 'vitest';

import {getOutlookImagePath} from './outlookImage';

test.each([
  {validTime: '01:00', expected: '0100'},
  {validTime: '16:30', expected: '1630'},
  {validTime: '17:45', expected: '1630'},
  {validTime: '00:15', expected: '2000'},
])('names the image $expected for an outlook valid from $validTime UTC', ({validTime, expected}) => {
  expect(getOutlookImagePath(new Date(`2027-05-20T${validTime}:00Z`))).toBe(
    `/products/outlook/day1probotlk_${expected}_hail.png`,
  );
});

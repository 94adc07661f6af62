import {expect, test} from 'vitest';

import {parseProbSevereDirectory} from './probSevereDirectory';

function buildListing(...names) {
  return names.map(name => `<a href="${name}">${name}</a>`).join('\n');
}

test('lists each file once, oldest first, with the time in its name', () => {
  const html = buildListing('MRMS_PROBSEVERE_20270521_000039.json', 'MRMS_PROBSEVERE_20270520_235841.json');

  expect(parseProbSevereDirectory(html)).toEqual([
    {name: 'MRMS_PROBSEVERE_20270520_235841.json', validAt: new Date('2027-05-20T23:58:41Z')},
    {name: 'MRMS_PROBSEVERE_20270521_000039.json', validAt: new Date('2027-05-21T00:00:39Z')},
  ]);
});

test('keeps only the file name of an absolute link', () => {
  const html = buildListing('https://mirror.example/MRMS_PROBSEVERE_20270520_235841.json');

  expect(parseProbSevereDirectory(html)).toMatchObject([{name: 'MRMS_PROBSEVERE_20270520_235841.json'}]);
});

test.each(['?C=M;O=D', 'README.txt', 'MRMS_PROBSEVERE_99999999_999999.json'])('ignores the link %s', name => {
  expect(parseProbSevereDirectory(buildListing(name))).toEqual([]);
});

import fc from 'fast-check';
import {expect, test} from 'vitest';

import {MAX_GEOCODE_QUERY_LENGTH} from '@hail/common/limits';
import {isInsideCoverage} from './coverage';
import {loadGazetteer} from './gazetteer';
import {searchGazetteer} from './searchGazetteer';

const gazetteer = loadGazetteer();

function searchLabels(query) {
  return searchGazetteer(gazetteer, query).map(({label}) => label);
}

function expectFirstLabel(query, expectedLabel) {
  expect(searchLabels(query)[0]).toBe(expectedLabel);
}

test.each([
  'Coffeyville, KS',
  'Hondo, TX',
  'Aurora, NE',
  'Vivian, SD',
  'Potter, NE',
  'Bethune, CO',
  'Gotebo, OK',
  'Moore, OK',
  'Centennial, CO',
  'Highlands Ranch, CO',
  'Box Elder, SD',
  'Adak, AK',
  'Hilo, HI',
  'Pago Pago, AS',
  'Saipan, MP',
])('finds the town %s', label => expectFirstLabel(label, label));

test.each([
  ['75036', 'Frisco, TX 75036'],
  ['75072', 'McKinney, TX 75072'],
  ['85288', 'Tempe, AZ 85288'],
  ['10008', 'New York, NY 10008'],
  ['00901', 'San Juan, PR 00901'],
  ['73069-1234', 'Norman, OK 73069'],
  ['7300', 'Albert, OK 73001'],
])('finds the ZIP code %s', expectFirstLabel);

test.each(['44181', '60011', '93199'])('returns a covered position for %s, whose source is offshore', zipCode => {
  expect(searchGazetteer(gazetteer, zipCode).map(isInsideCoverage)).toEqual([true]);
});

test.each([
  ['AURORA ne', 'Aurora, NE'],
  ['ft worth', 'Fort Worth, TX'],
  ['saint louis', 'St. Louis, MO'],
  ['N Platte', 'North Platte, NE'],
  ['Mc Kinney', 'McKinney, TX'],
  ['ofallon il', "O'Fallon, IL"],
  ['coeur d’alene', "Coeur d'Alene, ID"],
  ['canon city', 'Cañon City, CO'],
  ['winston salem', 'Winston-Salem, NC'],
  ['Charleston West Virginia', 'Charleston, WV'],
  ['Fargo, N. Dak.', 'Fargo, ND'],
  ['Washington, D.C.', 'Washington, DC'],
  ['okc', 'Oklahoma City, OK'],
])('accepts the spelling %s', expectFirstLabel);

test.each([
  ['dal', 'Dallas, TX'],
  ['fort w', 'Fort Worth, TX'],
  ['portland ma', 'Portland, ME'],
  ['123 Main St Norm', 'Norman, OK'],
  ['Norman OK 730', 'Norman, OK'],
])('completes %s', expectFirstLabel);

test.each([
  ['Tuscon', 'Tucson, AZ'],
  ['Witchita', 'Wichita, KS'],
  ['Cincinatti', 'Cincinnati, OH'],
  ['fotr worth', 'Fort Worth, TX'],
  ['Miami Oklahomma', 'Miami, OK'],
])('corrects the typo in %s', expectFirstLabel);

test.each([
  ['100 Oak Ave Fort Worth TX', 'Fort Worth, TX'],
  ['123 Main St, Norman, OK 73069-1234, USA', 'Norman, OK 73069'],
  ['123 Main St\nNorman, OK 73069\nUnited States', 'Norman, OK 73069'],
  ['12345 County Road 12, Potter, Nebraska', 'Potter, NE'],
  ['412 Main Ave W, Fargo, ND', 'Fargo, ND'],
  ['Edmond OK Apt 4', 'Edmond, OK'],
  ['Tulsa PO Box 12345', 'Tulsa, OK'],
  ['Norman, Cleveland County, Oklahoma', 'Norman, OK'],
  ['Norman OK 00000', 'Norman, OK'],
  ['downtown dallas', 'Dallas, TX'],
])('resolves the address %j', expectFirstLabel);

test('lists the largest towns of a state that is given alone', () => {
  expect(searchLabels('texas').slice(0, 3)).toEqual(['Houston, TX', 'San Antonio, TX', 'Dallas, TX']);
});

test('omits near spellings when the name matches exactly', () => {
  expect(searchLabels('Fort Worth')).toEqual(['Fort Worth, TX']);
});

test('prefers an exact name to a larger completion when a state follows', () => {
  expect(searchLabels('Edwards IL')).toEqual(['Edwards, IL']);
});

test('lists both towns when a direction can belong to the street or to the town', () => {
  expect(searchLabels('412 Main Ave W Fargo ND')).toEqual(['West Fargo, ND', 'Fargo, ND']);
});

test('distinguishes towns with the same name and state by county', () => {
  expect(searchLabels('Chatham IL')).toEqual(['Chatham, IL (Cook County)', 'Chatham, IL (Sangamon County)']);
});

test('returns at most 8 results', () => {
  expect(searchLabels('s')).toHaveLength(8);
});

test.each(['35.22260, -97.43950', '(35.2226,-97.4395)', '35.2226° N, 97.4395° W'])(
  'reads the coordinates %s',
  query => {
    expect(searchGazetteer(gazetteer, query)).toEqual([{label: '35.2226, -97.4395', lat: 35.2226, lon: -97.4395}]);
  },
);

test.each([
  'Last Chance CO',
  'Vigo Park TX',
  'Paris France',
  '12345 Main Street',
  '123 Main',
  '43.6532, -79.3832',
  '35.2, 262.6',
  '!!!',
  'constructor',
])('returns nothing for %s', query => {
  expect(searchLabels(query)).toEqual([]);
});

test('finds any town from a street address in it', () => {
  fc.assert(
    fc.property(fc.nat(gazetteer.towns.length - 1), index => {
      const {name, stateCode, lat, lon} = gazetteer.towns[index];
      const results = searchGazetteer(gazetteer, `412 N Main St, ${name}, ${stateCode}`);
      expect(results).toContainEqual(expect.objectContaining({lat, lon}));
    }),
    {seed: 1},
  );
});

test('returns only covered positions for arbitrary text', () => {
  const queries = ['binary', 'grapheme-ascii'].map(unit => fc.string({unit, maxLength: MAX_GEOCODE_QUERY_LENGTH}));
  fc.assert(
    fc.property(fc.oneof(...queries), query => searchGazetteer(gazetteer, query).every(isInsideCoverage)),
    {seed: 1},
  );
});

// A zone key names an NWS area: `forecast/KSZ009`, `fire/KSZ009`, `county/KSC201` or `state/KS`.
// It includes the type because forecast and fire zones reuse codes.

const STATE_BY_FIPS_CODE: Record<number, string> = {
  1: 'AL',
  2: 'AK',
  4: 'AZ',
  5: 'AR',
  6: 'CA',
  8: 'CO',
  9: 'CT',
  10: 'DE',
  11: 'DC',
  12: 'FL',
  13: 'GA',
  15: 'HI',
  16: 'ID',
  17: 'IL',
  18: 'IN',
  19: 'IA',
  20: 'KS',
  21: 'KY',
  22: 'LA',
  23: 'ME',
  24: 'MD',
  25: 'MA',
  26: 'MI',
  27: 'MN',
  28: 'MS',
  29: 'MO',
  30: 'MT',
  31: 'NE',
  32: 'NV',
  33: 'NH',
  34: 'NJ',
  35: 'NM',
  36: 'NY',
  37: 'NC',
  38: 'ND',
  39: 'OH',
  40: 'OK',
  41: 'OR',
  42: 'PA',
  44: 'RI',
  45: 'SC',
  46: 'SD',
  47: 'TN',
  48: 'TX',
  49: 'UT',
  50: 'VT',
  51: 'VA',
  53: 'WA',
  54: 'WV',
  55: 'WI',
  56: 'WY',
  60: 'AS',
  66: 'GU',
  69: 'MP',
  72: 'PR',
  78: 'VI',
};

/** Returns the key of a zone URL such as https://api.weather.gov/zones/county/KSC201, or none for another URL. */
export function parseZoneUrl(zoneUrl: string): string[] {
  return /\/zones\/(\w+\/\w+)$/.exec(zoneUrl)?.slice(1) ?? [];
}

/** Returns the key of a SAME code (subdivision digit, state, county), or none for a marine area. County 000 is the whole state. */
export function parseSameCode(sameCode: string): string[] {
  const state = STATE_BY_FIPS_CODE[Number(sameCode.slice(1, 3))];
  const countyCode = sameCode.slice(3);
  if (state === undefined) {
    return [];
  }
  return [countyCode === '000' ? `state/${state}` : `county/${state}C${countyCode}`];
}

/** Returns the keys that a location stores, given the zone URLs of its /points response. */
export function buildLocationZoneKeys(zoneUrls: string[]): string[] {
  const zoneKeys = zoneUrls.flatMap(parseZoneUrl);
  const state = findZoneCode(zoneKeys, 'county')?.slice(0, 2);
  return state === undefined ? zoneKeys : [...zoneKeys, `state/${state}`];
}

export function findZoneCode(zoneKeys: string[], type: 'forecast' | 'county'): string | undefined {
  return zoneKeys.find(key => key.startsWith(`${type}/`))?.split('/')[1];
}

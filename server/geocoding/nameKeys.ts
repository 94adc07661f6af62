const WORD_BY_ABBREVIATION = new Map(
  Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    pt: 'point',
    bch: 'beach',
    ctr: 'center',
    hts: 'heights',
    jct: 'junction',
    lk: 'lake',
    spgs: 'springs',
    twp: 'township',
    colo: 'colorado',
    okla: 'oklahoma',
    afb: 'airforcebase',
  }),
);

/** Splits `text` into lowercase words without diacritics, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .replace(/['’‘ʻ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '');
  return plainText.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** Returns a key that the spellings of a name share: "St. Louis" and "Saint Louis", "La Grange" and "LaGrange". */
export function buildNameKey(words: string[]): string {
  return words.map(word => WORD_BY_ABBREVIATION.get(word) ?? word).join('');
}

import SearchableMap from 'minisearch/SearchableMap';

import {buildNameKey, splitWords} from './nameKeys';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

export type MatchKind = 'exact' | 'prefix' | 'oneTypo' | 'twoTypos';

export interface NameMatch<Item> {
  item: Item;
  kind: MatchKind;
}

function isTransposition(first: string, second: string): boolean {
  const index = [...first].findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  return first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2) === second;
}

/** Finds items by a name that may be abbreviated, incomplete or misspelled. */
export class NameIndex<Item> {
  private readonly itemsByKey = new SearchableMap<Item[]>();

  add(name: string, item: Item): void {
    this.itemsByKey.update(buildNameKey(splitWords(name)), (items = []) => items.concat([item]));
  }

  findByName(words: string[]): Item[] {
    return this.itemsByKey.get(buildNameKey(words)) ?? [];
  }

  /** Returns the exact and prefix matches. */
  findByPrefix(words: string[]): NameMatch<Item>[] {
    // An incomplete last word is not an abbreviation: "fort w" is a prefix of "Fort Worth".
    const prefix = buildNameKey(words.slice(0, -1)) + words.at(-1);
    const exactItems = this.findByName(words);
    const prefixItems = [...this.itemsByKey.atPrefix(prefix).values()].flat();
    return [...new Set([...exactItems, ...prefixItems])].map(item => ({
      item,
      kind: exactItems.includes(item) ? 'exact' : 'prefix',
    }));
  }

  /** A typo is an inserted, missing or wrong letter, or a transposition of adjacent letters. */
  findWithTypos(words: string[]): NameMatch<Item>[] {
    const queryKey = buildNameKey(words);
    if (queryKey.length < MIN_LENGTH_FOR_ONE_TYPO) {
      return [];
    }
    // fuzzyGet counts a transposition as two edits.
    return [...this.itemsByKey.fuzzyGet(queryKey, 2)].flatMap(([key, [items, editCount]]) => {
      const kind: MatchKind = editCount === 1 || isTransposition(queryKey, key) ? 'oneTypo' : 'twoTypos';
      const isAccepted = editCount > 0 && (kind === 'oneTypo' || queryKey.length >= MIN_LENGTH_FOR_TWO_TYPOS);
      return isAccepted ? items.map(item => ({item, kind})) : [];
    });
  }
}

import type {Gazetteer, Town} from './gazetteer';
import type {MatchKind, NameMatch} from './nameIndex';

// A cost measures how far a match is from the query as typed. One point offsets a tenfold population.
const COST_BY_MATCH_KIND: Record<MatchKind, number> = {exact: 0, prefix: 2, oneTypo: 3, twoTypos: 5};
/** A name that a state follows is rarely incomplete: "York ME" is not York Beach. */
const COST_BEFORE_STATE_BY_MATCH_KIND = {...COST_BY_MATCH_KIND, prefix: 3};
const SKIPPED_WORD_COST = 3;
/** For a word that can end a street or start a town, as in "Main St Charles" or "Main Ave W Fargo". */
const SKIPPED_AMBIGUOUS_WORD_COST = 1;
/** Matches that cost this much more than the best match are dropped. */
const COST_CUTOFF = 3;
/** Added to each population, which is 0 for many small towns. */
const BASE_POPULATION = 100;

const MAX_STATE_WORD_COUNT = 4;
const MAX_TOWN_WORD_COUNT = 6;
const STREET_SUFFIXES = new Set(
  'st street ave avenue rd road dr drive ln lane blvd boulevard hwy highway pkwy way ct court cir circle pl'.split(' '),
);

interface TownMatch {
  town: Town;
  cost: number;
}

interface SegmentSplit {
  leadingSegments: string[][];
  trailingWords: string[];
}

/** Lists each way to take up to `maxWordCount` words off the end. A name never spans two segments. */
function listSplits(segments: string[][], maxWordCount: number): SegmentSplit[] {
  const lastSegment = segments.at(-1) ?? [];
  return [...lastSegment.keys()].slice(-maxWordCount).map(index => ({
    leadingSegments: [...segments.slice(0, -1), lastSegment.slice(0, index)].filter(words => words.length > 0),
    trailingWords: lastSegment.slice(index),
  }));
}

function computeSkipCost(words: string[]): number {
  return words
    .map(word => (STREET_SUFFIXES.has(word) || word.length === 1 ? SKIPPED_AMBIGUOUS_WORD_COST : SKIPPED_WORD_COST))
    .reduce((sum, cost) => sum + cost, 0);
}

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function isStreet(words: string[]): boolean {
  return words.length > 1 && words.some(word => hasDigit(word) || STREET_SUFFIXES.has(word));
}

/** Matches `townWords`, which follow the `skippedWords` of a street or a landmark. */
function matchTownName({townIndex}: Gazetteer, skippedWords: string[], townWords: string[]): NameMatch<Town>[] {
  if (townWords.some(hasDigit)) {
    return [];
  }
  // Skipped words that are not a street can be part of an unknown name: "Vigo Park" must not match "Parker".
  return skippedWords.length === 0 || isStreet(skippedWords)
    ? [...townIndex.findByPrefix(townWords), ...townIndex.findWithTypos(townWords)]
    : townIndex.findByName(townWords).map(item => ({item, kind: 'exact'}));
}

/** Reads `segments` as "[street] town". */
function matchTrailingTown(gazetteer: Gazetteer, segments: string[][], costs: Record<MatchKind, number>): TownMatch[] {
  return listSplits(segments, MAX_TOWN_WORD_COUNT).flatMap(({leadingSegments, trailingWords}) => {
    const skippedWords = leadingSegments.flat();
    const skipCost = computeSkipCost(skippedWords);
    const matches = matchTownName(gazetteer, skippedWords, trailingWords);
    return matches.map(({item, kind}) => ({town: item, cost: skipCost + costs[kind]}));
  });
}

/** Returns the lowest cost of each state that `words` can name. */
function matchState({stateCodeIndex}: Gazetteer, words: string[]): Map<string, number> {
  const matches = [...stateCodeIndex.findWithTypos(words), ...stateCodeIndex.findByPrefix(words)];
  return new Map(matches.map(({item, kind}) => [item, COST_BY_MATCH_KIND[kind]]));
}

/** Reads `segments` as "[street] town state". */
function matchTownAndState(gazetteer: Gazetteer, segments: string[][]): TownMatch[] {
  return listSplits(segments, MAX_STATE_WORD_COUNT).flatMap(({leadingSegments, trailingWords}) => {
    const costByStateCode = matchState(gazetteer, trailingWords);
    if (costByStateCode.size === 0) {
      return [];
    }
    return matchTrailingTown(gazetteer, leadingSegments, COST_BEFORE_STATE_BY_MATCH_KIND).flatMap(({town, cost}) => {
      const stateCost = costByStateCode.get(town.stateCode);
      return stateCost === undefined ? [] : {town, cost: cost + stateCost};
    });
  });
}

/** Reads `words` as a state alone, which matches all of its towns. */
function matchStateAlone({stateCodeIndex, towns}: Gazetteer, words: string[]): TownMatch[] {
  return stateCodeIndex
    .findByName(words)
    .flatMap(stateCode => towns.filter(town => town.stateCode === stateCode))
    .map(town => ({town, cost: COST_BY_MATCH_KIND.prefix}));
}

function rankMatches(matches: TownMatch[]): Town[] {
  const lowestCost = matches.reduce((lowest, {cost}) => Math.min(lowest, cost), Infinity);
  const rankedTowns = matches
    .filter(({cost}) => cost < lowestCost + COST_CUTOFF)
    .map(({town, cost}) => ({town, score: Math.log10(town.population + BASE_POPULATION) - cost}))
    .sort((first, second) => second.score - first.score)
    .map(({town}) => town);
  return [...new Set(rankedTowns)];
}

/** Returns the towns that the end of `segments` can name, most likely first. */
export function searchTowns(gazetteer: Gazetteer, segments: string[][]): Town[] {
  const words = segments.flat();
  // "12 Main Street" names no town, although Street is a town in Maryland.
  const endsWithStreet = words.some(hasDigit) && STREET_SUFFIXES.has(words.at(-1) ?? '');
  return rankMatches([
    ...matchTownAndState(gazetteer, segments),
    ...matchStateAlone(gazetteer, words),
    ...(endsWithStreet ? [] : matchTrailingTown(gazetteer, segments, COST_BY_MATCH_KIND)),
  ]);
}

import {ALERT_CATEGORIES, ALERT_TYPES, type AlertCategory, type AlertType} from '@hail/common/alertCatalog';

const TITLE_BY_CATEGORY: Record<AlertCategory, string> = {
  hail: 'Hail',
  tornado: 'Tornadoes',
  thunderstorm: 'Thunderstorms',
  severe: 'Severe weather',
  flood: 'Floods',
  wind: 'Wind',
};

const DEFAULT_TYPES_FIRST = [
  ...ALERT_TYPES.filter(type => type.isDefault),
  ...ALERT_TYPES.filter(type => !type.isDefault),
];

export interface AlertTypeGroup {
  title: string;
  types: AlertType[];
}

function containsAllWords(text: string, query: string): boolean {
  const words = query.toLowerCase().split(/\s+/);
  return words.every(word => text.toLowerCase().includes(word));
}

function findAlertTypes(query: string): AlertType[] {
  const nameMatches = DEFAULT_TYPES_FIRST.filter(type => containsAllWords(type.name, query));
  return nameMatches.length > 0
    ? nameMatches
    : DEFAULT_TYPES_FIRST.filter(type => containsAllWords(TITLE_BY_CATEGORY[type.category], query));
}

/** Returns, by category, the types whose name matches `query`, or else those whose category title does. */
export function findAlertTypeGroups(query: string): AlertTypeGroup[] {
  const types = findAlertTypes(query);
  return ALERT_CATEGORIES.map(category => ({
    title: TITLE_BY_CATEGORY[category],
    types: types.filter(type => type.category === category),
  })).filter(group => group.types.length > 0);
}

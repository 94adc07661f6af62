import {getHailTypeCodes, isWarningEvent} from '@hail/common/alertCatalog';
import type {HailRisk} from '@hail/common/schemas/hail';

/** The `parameters` object of an NWS message. Every key is optional. */
export type AlertParameters = Record<string, string[]>;

const HAIL_WATCH_EVENTS = ['Severe Thunderstorm Watch', 'Tornado Watch'];
const MIN_STATEMENT_HAIL_SIZE_IN = 0.5;
const DAMAGE_TAGS = ['thunderstormDamageThreat', 'tornadoDamageThreat', 'flashFloodDamageThreat', 'snowSquallImpact'];
const DAMAGE_LEVEL_BY_VALUE = new Map([
  ['SIGNIFICANT', 1],
  ['CONSIDERABLE', 1],
  ['DESTRUCTIVE', 2],
  ['CATASTROPHIC', 2],
]);

/** Parses a VTEC string such as `/O.CON.KLBF.SV.W.0368.000000T0000Z-260821T0100Z/`. */
export function parseVtec(parameters: AlertParameters): {action: string; key: string} | null {
  const [, action, key] = /^\/\w\.([A-Z]{3})\.(\w{4}\.\w{2}\.\w\.\d{4})\./.exec(parameters.VTEC?.[0] ?? '') ?? [];
  return action === undefined || key === undefined ? null : {action, key};
}

/** Returns 0 without a damage tag, 1 for considerable damage and 2 for destructive or catastrophic damage. */
export function parseDamageLevel(parameters: AlertParameters): number {
  return Math.max(...DAMAGE_TAGS.map(tag => DAMAGE_LEVEL_BY_VALUE.get(parameters[tag]?.[0] ?? '') ?? 0));
}

interface HailTags {
  /** Null without `maxHailSize`, and for the bound "Up to .75", which in practice marks a wind-only warning. */
  sizeIn: number | null;
  risk: HailRisk;
  typeCodes: string[];
}

function selectHailRisk(event: string, sizeIn: number | null, mentionsHail: boolean): HailRisk {
  if (mentionsHail && isWarningEvent(event)) {
    return sizeIn === null ? 'possible' : 'imminent';
  }
  const isHailStatement = event === 'Special Weather Statement' && (sizeIn ?? 0) >= MIN_STATEMENT_HAIL_SIZE_IN;
  return isHailStatement || HAIL_WATCH_EVENTS.includes(event) ? 'possible' : 'none';
}

export function parseHailTags(event: string, parameters: AlertParameters): HailTags {
  const sizeText = parameters.maxHailSize?.[0]?.trim() ?? '';
  const sizeIn = /^(\d{1,2}|\d{0,2}\.\d+)$/.test(sizeText) ? Number(sizeText) : null;
  // `hailThreat` is present even with a size of 0.00.
  const mentionsHail = sizeIn !== 0 && (sizeText !== '' || parameters.hailThreat !== undefined);
  return {
    sizeIn,
    risk: selectHailRisk(event, sizeIn, mentionsHail),
    typeCodes: mentionsHail ? getHailTypeCodes(sizeIn) : [],
  };
}

// PLACEHOLDER
import type {Database} from '../../database/connection';
import {createStormIndex, type StormIndex} from './stormThreat';

export async function loadStormIndex(_database: Database): Promise<StormIndex> {
  return createStormIndex(null);
}

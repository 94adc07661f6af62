// PLACEHOLDER
import type {Database} from '../../database/connection';
import type {OutlookIndex} from './outlookWindows';

export async function loadOutlookIndex(_database: Database): Promise<OutlookIndex> {
  return {};
}

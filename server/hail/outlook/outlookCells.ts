// PLACEHOLDER
import type {Position} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../../context';

/** Fetches and stores the gridpoint of the position's 0.25-degree cell when the risk rule needs it and has none. */
export async function ensureOutlookCell(_context: ServerContext, _position: Position): Promise<void> {}

// PLACEHOLDER
import type {ServerContext} from '../../context';

export async function pollStorms(_context: ServerContext): Promise<void> {}

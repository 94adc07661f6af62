// PLACEHOLDER
import type {ServerContext} from '../../context';
import type {Api} from '../../http/types';

export function registerOutlookRoutes(_api: Api, _context: ServerContext): void {}

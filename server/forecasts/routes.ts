// PLACEHOLDER
import type {ServerContext} from '../context';
import type {Api} from '../http/types';

export function registerForecastRoutes(_api: Api, _context: ServerContext): void {}

import type {Outlook} from '../../noaa/outlook';
import type {ThunderForecast} from './cellGrid';

export interface OutlookTables {
  /** The newest issuance of each period. `expiresAt` identifies the period, and `validAt` is its earliest known start. */
  outlooks: Outlook;
  outlookCells: {key: number; forecast: ThunderForecast; fetchedAt: Date};
  /** `digest` is the hexadecimal SHA-256 of `png`. */
  outlookImages: {issuedAt: Date; fetchedAt: Date; digest: string; png: Buffer};
}

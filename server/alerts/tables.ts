import type {HailReason} from '@hail/common/schemas/hail';
import type {RaisedHailRisk} from '../hail/hailRisk';
import type {AlertMessage} from '../noaa/alertMessage';

export interface AlertMessageRow extends AlertMessage {
  /** Shared by all messages of one event. */
  eventKey: string;
  /** The bounds of `geometry` as a PostgreSQL box. */
  bounds: string | null;
  /** When the message left the feed, was superseded or was seen past its end; null while it is current. */
  removedAt: Date | null;
}

export interface EarlyHailAlertRow {
  id: string;
  /** The id of the event's first alert. A storm update of an outlook alert shares it. */
  eventKey: string;
  userId: string;
  risk: RaisedHailRisk;
  /** The reason at the first of `locationIds` when the alert was created. */
  reason: HailReason;
  locationIds: string[];
  createdAt: Date;
}

export interface AlertTables {
  alertMessages: AlertMessageRow;
  earlyHailAlerts: EarlyHailAlertRow;
}

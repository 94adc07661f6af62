import type {AccountTables} from '../accounts/tables';
import type {AlertTables} from '../alerts/tables';
import type {BillingTables} from '../billing/tables';
import type {ForecastTables} from '../forecasts/tables';
import type {OutlookTables} from '../hail/outlook/tables';
import type {StormTables} from '../hail/storms/tables';
import type {JobTables} from '../jobs/tables';
import type {LocationTables} from '../locations/tables';
import type {MonitoringTables} from '../monitoring/tables';
import type {NotificationTables} from '../notifications/tables';
import type {RadarTables} from '../radar/tables';

export interface Schema
  extends
    AccountTables,
    AlertTables,
    BillingTables,
    ForecastTables,
    JobTables,
    LocationTables,
    MonitoringTables,
    NotificationTables,
    OutlookTables,
    RadarTables,
    StormTables {}

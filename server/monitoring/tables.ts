import type {Generated} from 'kysely';

import type {HailRisk} from '@hail/common/schemas/hail';
import type {Priority} from '../notifications/priority';
import type {EvaluationScope} from './evaluationQueue';

/** The result of a location's last evaluation. A location whose risk is `none` has no row. */
export interface HailState {
  risk: HailRisk;
  /** True from a rise of `risk` until a push announces it. */
  isRisePending: boolean;
}

export interface MonitoringTables {
  pendingEvaluations: {
    id: Generated<number>;
    priority: Priority;
    scope: EvaluationScope;
    /** The end of the retry delay after a failure. */
    availableAt: Generated<Date>;
  };
  hailStates: HailState & {locationId: string};
}

import {HOUR_MS} from '@hail/common/durations';
import {HAIL_RISK_RANK, type HailAssessment} from '../hail/hailRisk';
import type {DeliveryRow} from '../notifications/tables';
import type {HailState} from './tables';

const REPEAT_INTERVAL_MS = 3 * HOUR_MS;

/** A queued or sent delivery that counts as an early-hail notification of one location. */
export type HailDelivery = Pick<DeliveryRow, 'hailRisk' | 'hailSource' | 'eventKey' | 'sentAt'>;

/** Returns the state that follows `previous`. A rise stays pending while its level holds; a drop cancels it. */
export function advanceHailState(previous: HailState | null, hail: HailAssessment | null): HailState | null {
  if (hail === null) {
    return null;
  }
  if (previous?.risk === hail.risk) {
    return previous;
  }
  return {risk: hail.risk, isRisePending: HAIL_RISK_RANK[hail.risk] > HAIL_RISK_RANK[previous?.risk ?? 'none']};
}

/** The 3-hour rule: true while a notification of this level is queued, or was sent less than 3 hours ago. */
export function isRepeatSuppressed({risk}: HailAssessment, history: HailDelivery[], now: Date): boolean {
  return history.some(
    ({hailRisk, sentAt}) =>
      hailRisk === risk && (sentAt === null || now.getTime() - sentAt.getTime() < REPEAT_INTERVAL_MS),
  );
}

/**
 * Returns the event that a tracked storm updates: the last Imminent notification in `history` (oldest first), when
 * that came from the outlook alone and no storm has updated it yet.
 */
export function findOutlookEventToUpdate({reason}: HailAssessment, history: HailDelivery[]): string | undefined {
  const lastImminent = history.findLast(({hailRisk}) => hailRisk === 'imminent');
  if (reason.source !== 'storm' || lastImminent?.hailSource !== 'outlook') {
    return undefined;
  }
  const isUpdated = history.some(
    ({eventKey, hailSource}) => eventKey === lastImminent.eventKey && hailSource === 'storm',
  );
  return isUpdated ? undefined : lastImminent.eventKey;
}

import {isWarningEvent} from '@hail/common/alertCatalog';
import type {AlertMessage} from '../noaa/alertMessage';

/** The order of both queues, lowest first. */
export const PRIORITY = {
  /** A warning of urgency Immediate and severity Extreme, such as a Tornado Warning. */
  extreme: 0,
  /** Another warning of urgency Immediate, or a change that a user just made. */
  immediate: 1,
  storm: 2,
  /** Other warnings and Imminent hail, which can cover whole states. */
  high: 3,
  normal: 4,
  /** The 5-minute evaluation of every location. */
  cycle: 5,
} as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

export function getAlertPriority({
  event,
  urgency,
  severity,
}: Pick<AlertMessage, 'event' | 'urgency' | 'severity'>): Priority {
  if (!isWarningEvent(event)) {
    return PRIORITY.normal;
  }
  if (urgency !== 'Immediate') {
    return PRIORITY.high;
  }
  return severity === 'Extreme' ? PRIORITY.extreme : PRIORITY.immediate;
}

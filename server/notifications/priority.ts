import {isWarningEvent} from '@hail/common/alertCatalog';
import type {AlertMessage} from '../noaa/alertMessage';

/** The order of both queues, lowest first. */
export const PRIORITY = {
  /** Minutes matter: a tornado or thunderstorm warning, a tracked storm. */
  immediate: 0,
  /** Other warnings and Imminent hail, which can cover whole states. */
  high: 1,
  normal: 2,
  /** The 5-minute evaluation of every location. */
  cycle: 3,
} as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

export function getAlertPriority({event, urgency}: Pick<AlertMessage, 'event' | 'urgency'>): Priority {
  if (!isWarningEvent(event)) {
    return PRIORITY.normal;
  }
  return urgency === 'Immediate' ? PRIORITY.immediate : PRIORITY.high;
}

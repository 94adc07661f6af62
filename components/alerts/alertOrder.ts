import {isShelterEvent} from '@hail/common/alertCatalog';
import {severitySchema, type Alert, type Severity} from '@hail/common/schemas/alerts';

type Warning = Pick<Alert, 'event' | 'severity'>;

export function compareBySeverity(first: {severity: Severity}, second: {severity: Severity}): number {
  return severitySchema.options.indexOf(first.severity) - severitySchema.options.indexOf(second.severity);
}

/** NWS rates a heat or river flood warning as high as a thunderstorm warning, so the need for shelter ranks first. */
export function compareWarnings(first: Warning, second: Warning): number {
  return Number(isShelterEvent(second.event)) - Number(isShelterEvent(first.event)) || compareBySeverity(first, second);
}

import {severitySchema} from '@hail/common/schemas/alerts';
import {riskSourceSchema, type Location, type RiskSource} from '@hail/common/schemas/locations';
import type {Session} from '../accounts/sessions';
import type {MessageSummary} from '../alerts/messageStore';
import type {ServerContext} from '../context';
import {getCachedConditions} from '../forecasts/conditions';
import {hasHailForecast} from '../hail/hailRisk';
import {isStale} from '../noaa/sourceStatus';
import {findZoneCode} from '../noaa/zoneKeys';
import {getAlertPriority} from '../notifications/priority';
import {loadUserWeather} from './userWeather';

function compareByUrgency(a: MessageSummary, b: MessageSummary): number {
  const severities = severitySchema.options;
  return getAlertPriority(a) - getAlertPriority(b) || severities.indexOf(a.severity) - severities.indexOf(b.severity);
}

/** Returns all that Home shows, without waiting for NOAA. */
export async function listLocations(context: ServerContext, user: Session['user']): Promise<Location[]> {
  const {assessments, sources, now} = await loadUserWeather(context, user);
  const conditionsByLocationId = await getCachedConditions(
    context,
    assessments.map(({location}) => location),
  );
  const staleSources = riskSourceSchema.options.filter(source => isStale(sources[source].lastSuccessAt, now));
  const staleAlertSources: RiskSource[] = staleSources.includes('alerts') ? ['alerts'] : [];
  const lastCheckedAt = sources.alerts.lastSuccessAt?.toISOString() ?? null;

  return assessments.map(({location, alerts, hail}) => ({
    id: location.id,
    name: location.name,
    lat: location.lat,
    lon: location.lon,
    sortOrder: location.sortOrder,
    createdAt: location.createdAt.toISOString(),
    nwsZone: findZoneCode(location.zoneKeys, 'forecast') ?? null,
    timeZone: location.timeZone,
    hailRisk: hail?.risk ?? 'none',
    hailReason: hail?.reason ?? null,
    hasHailForecast: hasHailForecast(location),
    activeAlertCount: alerts.length,
    activeAlerts: alerts
      .toSorted(compareByUrgency)
      .map(({id, event, severity, endsAt}) => ({id, event, severity, expires: endsAt.toISOString()})),
    conditions: conditionsByLocationId.get(location.id) ?? null,
    lastCheckedAt,
    staleSources: hasHailForecast(location) ? staleSources : staleAlertSources,
  }));
}

import {severitySchema} from '@hail/common/schemas/alerts';
import {riskSourceSchema, type Location, type RiskSource} from '@hail/common/schemas/locations';
import type {Position} from '@hail/common/schemas/primitives';
import type {Session} from '../accounts/sessions';
import type {MessageSummary} from '../alerts/messageStore';
import type {ServerContext} from '../context';
import {getCachedConditions} from '../forecasts/conditions';
import {hasHailForecast} from '../hail/hailRisk';
import {hasCurrentHailOutlook, hasStaleOutlookCell} from '../hail/outlook/outlookWindows';
import type {WeatherSnapshot} from '../monitoring/weatherCache';
import {isStale} from '../noaa/sourceStatus';
import {findZoneCode} from '../noaa/zoneKeys';
import {getAlertPriority} from '../notifications/priority';
import {loadUserWeather} from './userWeather';

function compareByUrgency(a: MessageSummary, b: MessageSummary): number {
  const severities = severitySchema.options;
  return getAlertPriority(a) - getAlertPriority(b) || severities.indexOf(a.severity) - severities.indexOf(b.severity);
}

function listStaleSources(weather: WeatherSnapshot, position: Position, now: Date): RiskSource[] {
  const sources: RiskSource[] = hasHailForecast(position) ? riskSourceSchema.options : ['alerts'];
  const isOutlookIncomplete =
    !hasCurrentHailOutlook(weather.outlook, now) || hasStaleOutlookCell(weather.outlook, position, now);
  return sources.filter(
    source => isStale(weather.sources[source].lastSuccessAt, now) || (source === 'outlook' && isOutlookIncomplete),
  );
}

/** Returns all that Home shows, without waiting for NOAA. */
export async function listLocations(context: ServerContext, user: Session['user']): Promise<Location[]> {
  const {assessments, weather, now} = await loadUserWeather(context, user);
  const conditionsByLocationId = await getCachedConditions(
    context,
    assessments.map(({location}) => location),
  );
  const lastCheckedAt = weather.sources.alerts.lastSuccessAt?.toISOString() ?? null;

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
    staleSources: listStaleSources(weather, location, now),
  }));
}

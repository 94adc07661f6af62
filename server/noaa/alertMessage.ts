import {z} from 'zod';

import {getEventTypeCode} from '@hail/common/alertCatalog';
import {MAX_ALERT_ID_LENGTH, severitySchema, type Severity} from '@hail/common/schemas/alerts';
import type {HailRisk} from '@hail/common/schemas/hail';
import {areaGeometrySchema, type AreaGeometry} from '@hail/common/schemas/primitives';
import {createArea} from '../geometry/area';
import {parseDamageLevel, parseHailTags, parseVtec, type AlertParameters} from './alertParameters';
import {parseSameCode, parseZoneUrl} from './zoneKeys';

/** One NWS message. Each update of an event is a new message with a new id. */
export interface AlertMessage {
  id: string;
  /** Office, phenomenon, significance and number, such as `KLBF.SV.W.0368`. */
  vtecKey: string | null;
  /** The ids of earlier messages of the event. */
  referencedIds: string[];
  /** `expire` announces the scheduled end; `cancel` ends the event at once in the message's area. */
  action: 'issue' | 'expire' | 'cancel';
  event: string;
  /** The event's catalog type, then its hail types. */
  typeCodes: string[];
  headline: string;
  description: string;
  instruction: string | null;
  severity: Severity;
  urgency: string;
  maxHailSizeIn: number | null;
  /** The risk that this message alone gives a location in its area. */
  hailRisk: HailRisk;
  damageLevel: number;
  geometry: AreaGeometry | null;
  /** Empty when `geometry` is set: the polygon alone defines the area. */
  zoneKeys: string[];
  sentAt: Date;
  startsAt: Date;
  endsAt: Date;
}

export interface ParsedAlertMessage extends AlertMessage {
  /** True for VTEC action NEW. */
  isNewEvent: boolean;
}

export const instantSchema = z.iso
  .datetime({offset: true})
  .startsWith('2')
  .transform(text => new Date(text));
// PostgreSQL stores neither NUL nor an unpaired surrogate.
export const textSchema = z.string().overwrite(text => text.replace(/[\0\p{Cs}]/gu, ''));

// A corrupt vertex would stretch the area over other locations, or overflow PostgreSQL's containment test.
const alertGeometrySchema = areaGeometrySchema.refine(geometry => {
  const [west, south, east, north] = createArea(geometry).bbox;
  return west >= -360 && east <= 0 && south >= -90 && north <= 90;
}, 'Expected longitudes and latitudes');

const featureSchema = z.object({
  geometry: alertGeometrySchema.nullable().default(null),
  properties: z.object({
    id: textSchema.min(1).max(MAX_ALERT_ID_LENGTH),
    status: z.literal('Actual'),
    messageType: z.string().nullish(),
    event: textSchema.trim().min(1).max(200),
    headline: textSchema.nullish(),
    description: textSchema.nullish(),
    instruction: textSchema.nullish(),
    severity: severitySchema.catch('Unknown'),
    urgency: textSchema.catch('Unknown'),
    sent: instantSchema,
    effective: instantSchema.nullish(),
    onset: instantSchema.nullish(),
    expires: instantSchema,
    ends: instantSchema.nullish(),
    affectedZones: z.array(z.string()).nullish(),
    geocode: z.object({SAME: z.array(textSchema).nullish()}).nullish(),
    references: z.array(z.object({identifier: textSchema})).nullish(),
    parameters: z.record(z.string(), z.array(textSchema).catch([])).catch({}),
  }),
});
type AlertProperties = z.infer<typeof featureSchema>['properties'];

function listZoneKeys({affectedZones, geocode}: AlertProperties): string[] {
  const zoneKeys = (affectedZones ?? []).flatMap(parseZoneUrl);
  return zoneKeys.length > 0 ? zoneKeys : (geocode?.SAME ?? []).flatMap(parseSameCode);
}

/** `expiredReferences` is a space-separated list of `sender,id,sent` triples. */
function listExpiredReferences(parameters: AlertParameters): string[] {
  const triples = parameters.expiredReferences?.[0]?.split(' ') ?? [];
  return triples.flatMap(triple => triple.split(',')[1] ?? []);
}

function selectAction(
  messageType: AlertProperties['messageType'],
  vtecAction: string | undefined,
): AlertMessage['action'] {
  // CAN and UPG also occur with messageType Alert.
  if (messageType === 'Cancel' || vtecAction === 'CAN' || vtecAction === 'UPG') {
    return 'cancel';
  }
  return vtecAction === 'EXP' ? 'expire' : 'issue';
}

/** Parses one GeoJSON feature of the alert feed. Returns null when it is malformed or its status is not Actual. */
export function parseAlertMessage(feature: unknown): ParsedAlertMessage | null {
  const {data} = featureSchema.safeParse(feature);
  if (data === undefined) {
    return null;
  }
  const {geometry, properties} = data;
  const {id, event, parameters} = properties;
  const vtec = parseVtec(parameters);
  const hail = parseHailTags(event, parameters);
  const referencedIds = [
    ...listExpiredReferences(parameters),
    ...(properties.references ?? []).map(reference => reference.identifier),
  ];
  return {
    id,
    vtecKey: vtec?.key ?? null,
    isNewEvent: vtec?.action === 'NEW',
    referencedIds: referencedIds.filter(
      referencedId => referencedId !== id && referencedId.length <= MAX_ALERT_ID_LENGTH,
    ),
    action: selectAction(properties.messageType, vtec?.action),
    event,
    typeCodes: [getEventTypeCode(event), ...hail.typeCodes],
    headline: properties.headline ?? event,
    description: properties.description ?? '',
    instruction: properties.instruction ?? null,
    severity: properties.severity,
    urgency: properties.urgency,
    maxHailSizeIn: hail.sizeIn,
    hailRisk: hail.risk,
    damageLevel: parseDamageLevel(parameters),
    geometry,
    zoneKeys: geometry === null ? listZoneKeys(properties) : [],
    sentAt: properties.sent,
    startsAt: properties.onset ?? properties.effective ?? properties.sent,
    endsAt: properties.ends ?? properties.expires,
  };
}

import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {MINUTE_MS} from '@hail/common/durations';
import type {FakeProbSevere} from './FakeProbSevere';
import {renderRadarImage} from './radarImage';

const SCAN_INTERVAL_MS = 2 * MINUTE_MS;
const SCAN_COUNT = 60;

const mapQuerySchema = z.object({
  request: z.literal('GetMap'),
  srs: z.literal('EPSG:3857'),
  time: z.iso.datetime(),
  bbox: z
    .string()
    .transform(list => list.split(',').map(Number))
    .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()])),
});

export function buildRadarCapabilities(scanTimes: Date[]): string {
  const instants = scanTimes.map(time => time.toISOString());
  return `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Capability>
    <Layer>
      <Layer queryable="1" opaque="0">
        <Dimension name="time" default="${instants.at(-1)}" units="ISO8601" nearestValue="1">${instants.join()}</Dimension>
      </Layer>
    </Layer>
  </Capability>
</WMS_Capabilities>`;
}

/** Serves the radar WMS, with echoes where the storms of `probSevere` are. */
export class FakeRadar {
  constructor(
    private readonly getNow: () => Date,
    private readonly probSevere: FakeProbSevere,
  ) {}

  /** Oldest first. A change of the storms starts a new series of times, so that no cached tile outlives it. */
  listScanTimes(): Date[] {
    const nowMs = this.getNow().getTime();
    const newestMs = nowMs - ((nowMs - this.probSevere.changedAt.getTime()) % SCAN_INTERVAL_MS);
    return Array.from({length: SCAN_COUNT}, (_, index) => new Date(newestMs - index * SCAN_INTERVAL_MS)).reverse();
  }

  registerRoutes(app: FastifyInstance): void {
    app.get('/geoserver/:region/:layer/ows', (_request, reply) =>
      reply.type('text/xml').send(buildRadarCapabilities(this.listScanTimes())),
    );
    app.get('/geoserver/ows', (request, reply) => {
      const {bbox, time} = mapQuerySchema.parse(request.query);
      return reply.type('image/png').send(renderRadarImage(bbox, new Date(time), this.probSevere.storms));
    });
  }
}

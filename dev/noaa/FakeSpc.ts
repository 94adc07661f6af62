import {max} from 'date-fns';
import type {FastifyInstance} from 'fastify';
import {PNG} from 'pngjs';

import {DAY_MS, HOUR_MS} from '@hail/common/durations';
import {buildOutlookResponse, type FakeOutlookArea, type OutlookTimes} from './outlookResponse';

const PRODUCTS = [
  {day: 1, path: 'outlook/day1otlk_hail', emptyLabel: 'Less Than 5% All Areas'},
  {day: 2, path: 'outlook/day2otlk_hail', emptyLabel: 'Less Than 5% All Areas'},
  {day: 3, path: 'outlook/day3otlk_prob', emptyLabel: 'Less Than 5% All Areas'},
  ...[4, 5, 6].map(day => ({day, path: `exper/day4-8/day${day}prob`, emptyLabel: 'Potential Too Low'})),
  ...[7, 8].map(day => ({day, path: `exper/day4-8/day${day}prob`, emptyLabel: 'Predictability Too Low'})),
];

/** Serves the SPC outlooks of days 1 to 8 and the day 1 hail image. */
export class FakeSpc {
  /** The default draws one pixel, which keeps tests fast. Assign `drawOutlookMap` where a person sees the image. */
  drawImage: (areas: FakeOutlookArea[], times: OutlookTimes) => Buffer = () =>
    PNG.sync.write(new PNG({width: 1, height: 1}));
  private areas: FakeOutlookArea[] = [];
  private issuedAt: Date;

  constructor(private readonly getNow: () => Date) {
    this.issuedAt = getNow();
  }

  /** Replaces the areas of all days, with the current time as the issue time. */
  issueOutlooks(areas: FakeOutlookArea[]): void {
    this.areas = areas;
    this.issuedAt = this.getNow();
  }

  registerRoutes(app: FastifyInstance): void {
    for (const {day, path, emptyLabel} of PRODUCTS) {
      app.get(`/products/${path}.lyr.geojson`, () =>
        buildOutlookResponse(this.getTimes(day), this.listAreas(day), emptyLabel),
      );
    }
    app.get('/products/outlook/day1probotlk_1200_hail.png', (_request, reply) => {
      const times = this.getTimes(1);
      return reply
        .type('image/png')
        .header('last-modified', times.issuedAt.toUTCString())
        .send(this.drawImage(this.listAreas(1), times));
    });
  }

  private listAreas(day: number): FakeOutlookArea[] {
    return this.areas.filter(area => area.day === day);
  }

  /** An outlook day runs from 12:00 UTC to 12:00 UTC. All outlooks are issued again when a new one begins. */
  private getTimes(day: number): OutlookTimes {
    const nowMs = this.getNow().getTime();
    const firstDayStartMs = nowMs - ((nowMs - 12 * HOUR_MS) % DAY_MS);
    return {
      issuedAt: max([this.issuedAt, firstDayStartMs]),
      validAt: new Date(firstDayStartMs + (day - 1) * DAY_MS),
      expiresAt: new Date(firstDayStartMs + day * DAY_MS),
    };
  }
}

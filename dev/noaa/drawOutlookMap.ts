import {createRequire} from 'node:module';

import {Resvg} from '@resvg/resvg-js';
import {geoAlbers, geoPath} from 'd3-geo';
import {formatInTimeZone} from 'date-fns-tz';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import {createArea} from '@hail/server/geometry/area';
import type {FakeOutlookArea, OutlookTimes} from './outlookResponse';

// The size and the contour colours of SPC's image.
const WIDTH = 1630;
const HEIGHT = 1110;
const CONTOURS = [
  {probability: 5, fill: '#C5A392', stroke: '#8B4726'},
  {probability: 15, fill: '#FFEB7F', stroke: '#FF9600'},
  {probability: 30, fill: '#FF7F7F', stroke: '#FF0000'},
  {probability: 45, fill: '#FF7FFF', stroke: '#FF00FF'},
  {probability: 60, fill: '#C895F6', stroke: '#912CEE'},
];

const require = createRequire(import.meta.url);
const FONT_PATH = require.resolve('@expo-google-fonts/lato/400Regular/Lato_400Regular.ttf');
const atlas = require('us-atlas/states-10m.json') as Topology<Record<'nation' | 'states', GeometryCollection>>;

const projection = geoAlbers()
  .scale(2020)
  .translate([WIDTH / 2 - 10, 490])
  .clipExtent([
    [0, 0],
    [WIDTH, HEIGHT],
  ]);
const formatPath = geoPath(projection).digits(1);
const NATION_PATH = formatPath(feature(atlas, atlas.objects.nation));
const STATE_BORDER_PATH = formatPath(mesh(atlas, atlas.objects.states));

function drawAreas(areas: FakeOutlookArea[]): string {
  return CONTOURS.flatMap(({probability, fill, stroke}) =>
    areas
      .filter(area => area.probability === probability)
      .flatMap(area => createArea(area.geometry).coordinates.flat())
      .map(ring => ring.map(point => projection(point)).join(' '))
      .map(points => `<polygon points="${points}" fill="${fill}" stroke="${stroke}" stroke-width="3"/>`),
  ).join('');
}

function drawLegend(): string {
  const entries = CONTOURS.toReversed().map(
    ({probability, fill, stroke}, index) => `
      <g transform="translate(45 ${90 + index * 50})">
        <rect width="90" height="38" fill="${fill}" stroke="${stroke}" stroke-width="3"/>
        <text x="45" y="28">${probability}%</text>
      </g>`,
  );
  return `
    <g transform="translate(1450 760)" font-size="26" text-anchor="middle">
      <rect width="180" height="350" fill="white" stroke="black"/>
      <text x="90" y="38">Hail</text>
      <text x="90" y="68">probability</text>
      ${entries.join('')}
    </g>`;
}

function drawCaption({issuedAt, validAt, expiresAt}: OutlookTimes): string {
  const formatTime = (time: Date): string => formatInTimeZone(time, 'UTC', "HHmm'Z' EEE MM/dd");
  return `
    <g transform="translate(0 960)" font-size="28">
      <rect width="660" height="150" fill="white" stroke="black"/>
      <text x="24" y="46">Day 1 Hail Outlook (simulated)</text>
      <text x="24" y="86">Issued: ${formatTime(issuedAt)}</text>
      <text x="24" y="126">Valid: ${formatTime(validAt)} - ${formatTime(expiresAt)}</text>
    </g>`;
}

/** Draws `areas` on a map of the contiguous US and returns a PNG file. */
export function drawOutlookMap(areas: FakeOutlookArea[], times: OutlookTimes): Buffer {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="Lato">
      <rect width="100%" height="100%" fill="#729FCF"/>
      <path d="${NATION_PATH}" fill="#FFFCEB"/>
      ${drawAreas(areas)}
      <path d="${STATE_BORDER_PATH}" fill="none" stroke="#333333" stroke-width="1.4" stroke-linejoin="round"/>
      ${drawCaption(times)}
      ${drawLegend()}
    </svg>`;
  return new Resvg(svg, {font: {loadSystemFonts: false, fontFiles: [FONT_PATH]}}).render().asPng();
}

import {writeFile} from 'node:fs/promises';

import {Resvg} from '@resvg/resvg-js';

import {FIXED_COLORS, ILLUSTRATION_COLORS} from '../../theme/colors';

const OUTPUT_DIRECTORY = new URL('../../assets/', import.meta.url);
const {skyBlue, white} = ILLUSTRATION_COLORS;

interface IconDefinition {
  fileName: string;
  sizePx: number;
  /** The side of the logo's 100-unit square, as a fraction of the image's side. */
  logoScale: number;
  backgroundColor: string;
  trailColor: string;
}

const ICONS: IconDefinition[] = [
  {fileName: 'icon.png', sizePx: 1024, logoScale: 0.7, backgroundColor: FIXED_COLORS.navy, trailColor: skyBlue},
  // Also the splash image. Android masks both to a central circle of 61 % of the side.
  {fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.48, backgroundColor: 'none', trailColor: skyBlue},
  // Android requires white on transparent.
  {fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92, backgroundColor: 'none', trailColor: white},
];

const HAILSTONES = [
  {x: 19, y: 82, radius: 6.5, trailLength: 17},
  {x: 44, y: 90.5, radius: 8.5, trailLength: 26},
  {x: 74, y: 82, radius: 6.5, trailLength: 17},
];

function buildIconSvg({sizePx, logoScale, backgroundColor, trailColor}: IconDefinition): string {
  const hailstones = HAILSTONES.map(
    ({x, y, radius, trailLength}) => `
      <g transform="translate(${x} ${y}) rotate(20)">
        <path d="M0 ${-radius - 4.5}V${-trailLength - 2}" stroke="${trailColor}" stroke-width="4.5" stroke-linecap="round"/>
        <circle r="${radius}"/>
      </g>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="${backgroundColor}"/>
      <g transform="translate(50 50) scale(${logoScale}) translate(-50 -50)" fill="${white}">
        <rect y="25" width="100" height="32" rx="16"/>
        <circle cx="41" cy="26" r="24"/>
        <circle cx="70" cy="30" r="17"/>
        ${hailstones.join('')}
      </g>
    </svg>`;
}

for (const icon of ICONS) {
  await writeFile(new URL(icon.fileName, OUTPUT_DIRECTORY), new Resvg(buildIconSvg(icon)).render().asPng());
}

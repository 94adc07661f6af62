import {expect, test} from 'vitest';

import {isInsideCoverage} from './coverage';

test.each([
  ['Norman', 35.2226, -97.4395],
  ['Key West', 24.5551, -81.78],
  ['the south tip of Key West', 24.5465, -81.7975],
  ['the Galveston seawall', 29.2855, -94.7915],
  ['Hatteras', 35.2193, -75.6903],
  ['Rodanthe', 35.5935, -75.4679],
  ['Nags Head', 35.9574, -75.6241],
  ['Monhegan', 43.7651, -69.3195],
  ['Point Roberts', 48.9884, -123.0569],
  ['the Northwest Angle', 49.3455, -95.0625],
  ['Mackinac Island', 45.8492, -84.6189],
  ['Adak', 51.8735, -176.6395],
  ['Attu', 52.88, 173.1],
  ['Hilo', 19.7216, -155.0849],
  ['San Juan', 18.4655, -66.1057],
  ['Guam', 13.4745, 144.7504],
  ['Pago Pago', -14.2756, -170.702],
  ['Saipan', 15.2078, 145.7206],
  ['St. Thomas', 18.3419, -64.9307],
  ['Detroit', 42.3293, -83.0398],
  ['El Paso', 31.7587, -106.4869],
  ['San Ysidro', 32.5457, -117.031],
  ['Niagara Falls, New York', 43.0862, -79.0617],
  ['Laredo', 27.5036, -99.5076],
])('includes %s', (_name, lat, lon) => {
  expect(isInsideCoverage({lat, lon})).toBe(true);
});

test.each([
  ['Windsor', 42.3173, -83.0387],
  ['Ciudad Juárez', 31.7386, -106.487],
  ['Tijuana', 32.5335, -117.0365],
  ['Niagara Falls, Ontario', 43.0915, -79.0757],
  ['Nuevo Laredo', 27.493, -99.507],
  ['Tortola', 18.4269, -64.6208],
  ['the middle of Lake Michigan', 43.5, -87.1],
  ['the Gulf, 30 km offshore', 29.06, -94.62],
  ['Norman with a positive longitude', 35.2226, 97.4395],
  ['latitude and longitude 0', 0, 0],
])('excludes %s', (_name, lat, lon) => {
  expect(isInsideCoverage({lat, lon})).toBe(false);
});

import {suggestLocationName} from './locationForm';

test.each([
  ['Frisco, TX 75036', 'Frisco'],
  ['Franklin, PA (Venango County)', 'Franklin'],
  ['35.2226, -97.4395', '35.2226, -97.4395'],
  ['Village of Grosse Pointe Shores, MI', 'Village of Grosse Pointe Shore'],
])('suggests for the label "%s" the name "%s"', (label, expectedName) => {
  expect(suggestLocationName(label)).toBe(expectedName);
});

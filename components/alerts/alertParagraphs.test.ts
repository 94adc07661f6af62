import {parseAlertParagraphs} from './alertParagraphs';

const FULL_LINE = 'At 255 PM CDT, a severe thunderstorm was located near Norman,';

test.each([
  ['joins hard-wrapped lines', `${FULL_LINE}\nmoving east.`, [`${FULL_LINE} moving east.`]],
  ['joins CRLF and indented lines', `${FULL_LINE}\r\n  moving east.`, [`${FULL_LINE} moving east.`]],
  ['joins a word wrapped at its hyphen', `${FULL_LINE} low-\nlying`, [`${FULL_LINE} low-lying`]],
  ['splits at blank lines', 'First.\n\n\nSecond.', ['First.', 'Second.']],
  [
    'keeps the break after a short line',
    'Moore around 310 PM.\nEdmond around 330 PM.',
    ['Moore around 310 PM.\nEdmond around 330 PM.'],
  ],
  ['keeps the break after an ellipsis', `${FULL_LINE} and...\nMoore`, [`${FULL_LINE} and...\nMoore`]],
  ['keeps the break after a table row', `${FULL_LINE}   12.5\nNoble   9.0`, [`${FULL_LINE}   12.5\nNoble   9.0`]],
  ['starts a line at a list item', `${FULL_LINE}\n- Avoid windows`, [`${FULL_LINE}\n• Avoid windows`]],
  ['removes the product code', 'TOROUN\n\nTake cover.', ['Take cover.']],
  ['removes an underline', 'OVERVIEW\n--------', ['OVERVIEW']],
  ['finds no label in all-capitals prose', 'LARGE HAIL...DAMAGING WIND', ['LARGE HAIL...DAMAGING WIND']],
  ['returns no paragraph for blank text', ' \n', []],
])('%s', (_title, text, expected) => {
  expect(parseAlertParagraphs(text).map(paragraph => paragraph.text)).toEqual(expected);
});

test.each([
  ['HAZARD...Tornado.', {label: 'HAZARD', text: 'Tornado.'}],
  ['* WHAT...Flooding.', {label: 'WHAT', text: 'Flooding.'}],
  ['* ADDITIONAL DETAILS...\n- Heavy rain.', {label: 'ADDITIONAL DETAILS', text: '• Heavy rain.'}],
])('separates the section label of %j', (text, expected) => {
  expect(parseAlertParagraphs(text)).toEqual([expected]);
});

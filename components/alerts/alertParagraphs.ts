interface AlertParagraph {
  /** An NWS section name such as "HAZARD" or "WHAT". */
  label: string | null;
  text: string;
}

/** NWS wraps at 69 columns, and its API removes up to 11 of indentation. A shorter line was ended on purpose. */
const MIN_WRAP_COLUMN = 55;

/** A first line such as "TOROUN", which identifies the product and the office. */
const PRODUCT_CODE = /^[A-Z]{3}[A-Z0-9]{3}\n\n/;
const SECTION_LABEL = /^([A-Z][A-Z /]{2,30})\.\.\.\s*(?=\S)/;
const UNLISTED_SECTION = /^(HAZARD|SOURCE|IMPACT)S?\.\.\./;
const LIST_ITEM = /^[*-] /;
const TABLE_ROW = /\S {3,}\S/;
const UNDERLINE = /^-{3,}$/;

function selectSeparator(line: string, nextLine: string): string {
  const [nextWord = ''] = nextLine.split(' ');
  const isDeliberateBreak =
    `${line} ${nextWord}`.length < MIN_WRAP_COLUMN ||
    line.endsWith('...') ||
    LIST_ITEM.test(nextLine) ||
    TABLE_ROW.test(line);
  if (isDeliberateBreak) {
    return '\n';
  }
  return /\w-$/.test(line) ? '' : ' ';
}

function parseParagraph(source: string): AlertParagraph {
  const lines = source
    .split('\n')
    .map(line => line.trim())
    .filter(line => !UNDERLINE.test(line));
  const text = lines
    .map((line, index) => line + selectSeparator(line, lines[index + 1] ?? ''))
    .join('')
    .trim()
    .replace(/^\* /, '')
    .replace(/^[*-] /gm, '• ');
  // An all-capitals product also uses "..." as a comma, so only a list item or a known section has a label.
  const match = source.startsWith('* ') || UNLISTED_SECTION.test(text) ? SECTION_LABEL.exec(text) : null;
  return {label: match?.[1] ?? null, text: text.slice(match?.[0].length)};
}

/** Splits hard-wrapped NWS `text` into paragraphs that wrap at any width. Lists and tables keep their lines. */
export function parseAlertParagraphs(text: string): AlertParagraph[] {
  return text
    .replace(/\r/g, '')
    .trim()
    .replace(PRODUCT_CODE, '')
    .split(/\n\s*\n\s*/)
    .map(parseParagraph)
    .filter(paragraph => paragraph.text !== '');
}

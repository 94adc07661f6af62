export interface NotificationText {
  title: string;
  body: string;
}

const LIST_FORMAT = new Intl.ListFormat('en-US');

/** Example: "Home, Work, and Barn". */
export function formatNameList(names: string[]): string {
  return LIST_FORMAT.format(names);
}

export function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter(sentence => sentence !== null).join(' ');
}

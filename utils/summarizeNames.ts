/** Returns "Home", "Home and Work", "Home, Work and Barn", and from 4 names on "Home, Work and 2 more". */
export function summarizeNames(names: string[]): string {
  const parts = names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

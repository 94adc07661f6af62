/** Returns a version 4 UUID from `Math.random`, which every runtime has. */
export function generateFakeId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {z} from 'zod';

/**
 * Returns the schema of an environment variable that holds the path of a key file. `parseContent` throws on invalid
 * content. Its error is not reported, since it can quote the key.
 */
export function createKeyFileSchema<Key>(description: string, parseContent: (text: string) => Key): z.ZodType<Key> {
  const message = `expected the path of ${description}`;
  return z
    .string(message)
    .transform((path, context) => {
      try {
        // trim also removes a byte order mark.
        return readFileSync(path, 'utf8').trim();
      } catch (error) {
        context.addIssue(`${message}, but the file cannot be read (${(error as NodeJS.ErrnoException).code})`);
        return z.NEVER;
      }
    })
    .transform((text, context) => {
      try {
        return parseContent(text);
      } catch {
        context.addIssue(`${message}, but the file has other content`);
        return z.NEVER;
      }
    });
}

export const appleKeyFileSchema = createKeyFileSchema('a .p8 file with a P-256 private key', text => {
  const key = createPrivateKey(text);
  z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
  return key;
});

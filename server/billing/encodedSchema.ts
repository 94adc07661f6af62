import {z} from 'zod';

/** Returns a schema that decodes a string with `decodeText`, which throws on malformed text. */
export function createEncodedSchema(
  description: string,
  decodeText: (text: string) => unknown,
): z.ZodType<unknown, string> {
  return z.string().transform((text, context) => {
    try {
      return decodeText(text);
    } catch {
      context.addIssue(`Expected ${description}`);
      return z.NEVER;
    }
  });
}

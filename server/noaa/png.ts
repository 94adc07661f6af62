const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');

/** False for a truncated image, and for an error page that was sent with status 200. */
export function isCompletePng(body: Buffer): boolean {
  return (
    body.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE) &&
    body.subarray(-PNG_END_CHUNK.length).equals(PNG_END_CHUNK)
  );
}

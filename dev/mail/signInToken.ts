/** Returns the token of the sign-in link in a mail's plain-text part. */
export function extractSignInToken(mail: {text?: string} | undefined): string {
  const token = /\/auth\/open\?token=([\w-]+)/.exec(mail?.text ?? '')?.[1];
  if (token === undefined) {
    throw new Error('Expected a mail with a sign-in link');
  }
  return token;
}

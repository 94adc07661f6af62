import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {consumeRateLimits, getClientNetwork, refundRateLimits, type RateLimit} from '../http/rateLimit';
import {issueSignInToken, SIGN_IN_TOKEN_LIFETIME_MINUTES} from './signIn';
import {buildSignInMail} from './signInMail';

function listRecipientLimits(email: string): RateLimit[] {
  // With this window, a user whose limit someone else has exhausted has an unexpired link in their inbox.
  const windowMs = SIGN_IN_TOKEN_LIFETIME_MINUTES * MINUTE_MS;
  return [
    {name: 'sign-in-email', subject: email, maxAttemptCount: 5, windowMs},
    // name+a@example.com and name+b@example.com reach the same inbox.
    {name: 'sign-in-subaddress', subject: email.replace(/\+.*@/, '+@'), maxAttemptCount: 30, windowMs},
  ];
}

/** Mails a sign-in link. It reads no account, so neither its result nor its duration reveals whether one exists. */
export async function sendSignInLink(context: ServerContext, email: string, clientIp: string): Promise<void> {
  const recipientLimits = listRecipientLimits(email);
  await consumeRateLimits(context, [
    // A mobile carrier puts many users behind one address.
    {name: 'sign-in-network', subject: getClientNetwork(clientIp), maxAttemptCount: 300, windowMs: HOUR_MS},
    ...recipientLimits,
  ]);
  const token = await issueSignInToken(context, email);
  try {
    await context.mailer.send(buildSignInMail(email, `${context.settings.PUBLIC_URL}/auth/open?token=${token}`));
  } catch (error) {
    context.logger.error({err: error}, 'Sign-in mail failed');
    await refundRateLimits(context, recipientLimits);
    throw new ApiError('unavailable', 'The mail server did not accept the sign-in mail');
  }
}

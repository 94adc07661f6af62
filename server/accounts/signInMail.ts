import {APP_NAME} from '@hail/common/appIdentity';
import {renderButton, renderDocument, renderFootnote} from './htmlLayout';
import type {Mail} from './mailer';
import {SIGN_IN_TOKEN_LIFETIME_MINUTES} from './signIn';

const INSTRUCTION = `Open this link on the phone that has ${APP_NAME}. It works once and expires in ${SIGN_IN_TOKEN_LIFETIME_MINUTES} minutes.`;
const SAFETY_NOTE =
  'If you didn’t ask to sign in, you can ignore this e-mail. Don’t forward it: anyone with the link can sign in as you.';

export function buildSignInMail(email: string, linkUrl: string): Mail {
  return {
    to: email,
    subject: `Sign in to ${APP_NAME}`,
    text: [INSTRUCTION, linkUrl, SAFETY_NOTE].join('\n\n'),
    html: renderDocument(
      'Your sign-in link',
      `<p>${INSTRUCTION}</p>
      ${renderButton('Sign in', linkUrl)}
      ${renderFootnote(`If the button doesn’t work, paste this address into your phone’s browser:<br>${linkUrl}`)}
      ${renderFootnote(SAFETY_NOTE)}`,
    ),
  };
}

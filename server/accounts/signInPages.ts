import {APP_NAME, APP_SCHEME} from '@hail/common/appIdentity';
import {renderButton, renderDocument, renderFootnote} from './htmlLayout';

/** The page that a sign-in link shows where it does not open the app directly, such as in a mail app's browser. */
export function renderOpenAppPage(token: string): string {
  return renderDocument(
    'Finish signing in',
    `<p>Tap the button to continue in the app.</p>
    ${renderButton('Open the app', `${APP_SCHEME}://auth/open?token=${encodeURIComponent(token)}`)}
    ${renderFootnote(`On a computer or another device? Open the same e-mail on the phone that has ${APP_NAME}.`)}`,
  );
}

export function renderIncompleteLinkPage(): string {
  return renderDocument(
    'This link is incomplete',
    '<p>Part of the address is missing. Tap the button in the e-mail again, or ask for a new link in the app.</p>',
  );
}

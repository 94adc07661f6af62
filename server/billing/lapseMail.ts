import {APP_NAME} from '@hail/common/appIdentity';
import {renderDocument} from '../accounts/htmlLayout';
import type {Mail} from '../accounts/mailer';

const SUBJECT = 'Your hail alerts are paused';
const PARAGRAPHS = [
  `Your ${APP_NAME} subscription is no longer active, so monitoring of your locations has paused. You will not get hail or severe weather alerts from us.`,
  'Your locations and alert settings are saved. Open the app and subscribe again, and your alerts resume at once.',
  'Didn’t cancel? Check your payment method in the App Store or Google Play, then tap Restore in the app.',
];

export function buildLapseMail(email: string): Mail {
  return {
    to: email,
    subject: SUBJECT,
    text: PARAGRAPHS.join('\n\n'),
    html: renderDocument(SUBJECT, PARAGRAPHS.map(paragraph => `<p>${paragraph}</p>`).join('\n')),
  };
}

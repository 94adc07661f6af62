// PLACEHOLDER
import type {Environment} from '../environment';
import type {Mailer} from './mailer';

export function createSmtpMailer(_environment: Environment): Mailer {
  throw new Error('Not implemented');
}

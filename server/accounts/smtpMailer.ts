import {createTransport, type NodemailerError} from 'nodemailer';
import {z} from 'zod';

import {SECOND_MS} from '@hail/common/durations';
import {parseEnvironment, type Environment} from '../environment';
import type {Mailer} from './mailer';

/** The time limit of each step: name lookup, connection, greeting and every later reply. */
const STEP_TIMEOUT_MS = 8 * SECOND_MS;

const environmentSchema = z.object({
  SMTP_URL: z.url({protocol: /^smtps?$/, hostname: /./, error: 'expected smtps://user:password@host:port or smtp://…'}),
  MAIL_FROM: z
    .string('expected a sender such as Hail Alert Weather <alerts@example.com>')
    .regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const {SMTP_URL, MAIL_FROM} = parseEnvironment(environmentSchema, environment);
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({from: MAIL_FROM, ...mail}).catch((error: NodemailerError) => {
        // A server's reply can quote the recipient's address, which must not reach the log.
        const detail = error.response === undefined ? error.message : `reply ${error.responseCode}`;
        throw new Error(`SMTP ${error.command} failed with ${error.code}: ${detail}`);
      });
    },
  };
}

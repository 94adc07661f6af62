import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

import PostalMime, {type Email} from 'postal-mime';
import {SMTPServer} from 'smtp-server';

interface ReceivedMail extends Pick<Email, 'from' | 'subject' | 'text' | 'html'> {
  /** The envelope's recipients, separated by commas. */
  to: string;
}

export interface FakeSmtpServer {
  /** The variables with which a server sends its mail here. */
  environment: {SMTP_URL: string; MAIL_FROM: string};
  receivedMails: ReceivedMail[];
  /** Addresses that are refused with a 550 reply. */
  unknownRecipients: Set<string>;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. */
export async function startFakeSmtpServer(): Promise<FakeSmtpServer> {
  const receivedMails: ReceivedMail[] = [];
  const unknownRecipients = new Set<string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, _session, done) {
      done(unknownRecipients.has(address) ? new Error(`<${address}>: recipient unknown`) : null);
    },
    onData(stream, {envelope}, done) {
      const to = envelope.rcptTo.map(recipient => recipient.address).join(',');
      buffer(stream)
        .then(message => PostalMime.parse(message))
        .then(({from, subject, text, html}) => {
          receivedMails.push({to, from, subject, text, html});
          done();
        }, done);
    },
  });
  // A client that is killed resets its connection; without a listener that error would end this process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  return {
    environment: {SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Hail Alert Weather <alerts@hail.example>'},
    receivedMails,
    unknownRecipients,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

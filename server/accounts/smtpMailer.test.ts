import {once} from 'node:events';
import {createServer} from 'node:net';

import {test as baseTest, expect, onTestFinished} from 'vitest';

import {startFakeSmtpServer} from '@hail/dev/mail/fakeSmtpServer';
import {generateToken} from './secrets';
import {buildSignInMail} from './signInMail';
import {createSmtpMailer} from './smtpMailer';

const MAIL = buildSignInMail('user@example.com', `https://hail.example/auth/open?token=${generateToken()}`);
const MAIL_FROM = 'alerts@hail.example';

const test = baseTest.extend({
  smtpServer: async ({}, provide) => {
    const smtpServer = await startFakeSmtpServer();
    await provide(smtpServer);
    await smtpServer.close();
  },
});

test('delivers the text and HTML parts from MAIL_FROM', async ({smtpServer}) => {
  await createSmtpMailer(smtpServer.environment).send(MAIL);

  expect(smtpServer.receivedMails).toEqual([
    {
      from: {name: 'Hail Alert Weather', address: 'alerts@hail.example'},
      to: MAIL.to,
      subject: MAIL.subject,
      text: expect.stringContaining(MAIL.text),
      html: expect.stringContaining(MAIL.html),
    },
  ]);
});

test('rejects without the address when the server refuses the recipient', async ({smtpServer}) => {
  smtpServer.unknownRecipients.add(MAIL.to);

  await expect(createSmtpMailer(smtpServer.environment).send(MAIL)).rejects.toEqual(
    new Error('SMTP RCPT TO failed with EENVELOPE: reply 550'),
  );
});

test('rejects when the server sends no greeting within the timeout', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${silentServer.address().port}?greetingTimeout=20`;

  await expect(createSmtpMailer({SMTP_URL, MAIL_FROM}).send(MAIL)).rejects.toThrow('ETIMEDOUT');
});

test.for([
  ['SMTP_URL is not set', {MAIL_FROM}],
  ['SMTP_URL is invalid', {SMTP_URL: 'https://mail.example', MAIL_FROM}],
  ['MAIL_FROM is invalid; expected a sender', {SMTP_URL: 'smtp://mail.example', MAIL_FROM: 'Hail Alert Weather'}],
])('throws "%s" at start-up', ([message, environment]) => {
  expect(() => createSmtpMailer(environment)).toThrow(message);
});

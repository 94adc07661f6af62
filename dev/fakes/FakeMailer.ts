import type {Mail, Mailer} from '@hail/server/accounts/mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  isFailing = false;

  send(mail: Mail): Promise<void> {
    if (this.isFailing) {
      return Promise.reject(new Error('FakeMailer.isFailing is set'));
    }
    this.sentMails.push(mail);
    return Promise.resolve();
  }
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail server is unreachable or refuses the mail. */
  send(mail: Mail): Promise<void>;
}

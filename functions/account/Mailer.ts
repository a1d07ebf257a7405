export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** Rejects with `mail_failed` if the mail was not accepted for delivery. */
  send(mail: Mail): Promise<void>;
};

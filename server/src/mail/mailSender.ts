export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface MailSender {
  /** Resolves once the mail server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

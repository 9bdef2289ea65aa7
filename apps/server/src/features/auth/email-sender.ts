export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  /** Resolves once the mail server has accepted the message. */
  sendEmail(email: Email): Promise<void>;
}

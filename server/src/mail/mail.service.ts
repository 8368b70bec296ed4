import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { CONFIG, type Config } from '../config/config.js';

/** Shutdown waits for mail in progress, and Nodemailer's default timeouts are up to 10 minutes. */
const SMTP_TIMEOUT_MS = 15_000;

export interface MailContent {
  subject: string;
  text: string;
}

@Injectable()
export class MailService {
  private readonly transporter: Transporter;

  constructor(@Inject(CONFIG) config: Config) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMail(recipient: string, content: MailContent): Promise<void> {
    await this.transporter.sendMail({ to: recipient, ...content });
  }
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a loopback port that keeps the mail it receives. */
export async function startMailServer() {
  const mailboxes = new Map<string, ParsedMail[]>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMail) {
      const mail = await simpleParser(stream);
      for (const { address } of envelope.rcptTo)
        mailboxes.set(address, [...(mailboxes.get(address) ?? []), mail]);
      acceptMail();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMails: (recipient: string) => mailboxes.get(recipient) ?? [],
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends Omit<ParsedMail, 'to'> {
  to: string;
}

/** A mail server that keeps what it is sent. It knows no address that ends in `.invalid`. */
export interface Mailbox {
  url: string;
  received: ReceivedMail[];
  /** An SMTP code to turn every recipient away with, such as 451 for now or 550 for good. */
  refuseWith: number | null;
  stop: () => Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo({ address }, _session, done) {
      const responseCode = address.endsWith('.invalid') ? 550 : mailbox.refuseWith;
      done(responseCode ? Object.assign(new Error('Not accepted'), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      simpleParser(stream).then((mail) => {
        mailbox.received.push({ ...mail, to });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received: [],
    refuseWith: null,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}

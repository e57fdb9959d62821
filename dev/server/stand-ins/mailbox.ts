import { createServer } from 'node:net';

import { once } from 'es-toolkit';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './loopback.ts';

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
  // Made for the first mail, which most tests never send.
  const getSmtp = once(() => createSmtp(mailbox));
  const server = createServer((socket) => getSmtp().server.emit('connection', socket));
  const mailbox: Mailbox = {
    url: `smtp://${await listenOnLoopback(server)}`,
    received: [],
    refuseWith: null,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return mailbox;
}

function createSmtp(mailbox: Mailbox): SMTPServer {
  return new SMTPServer({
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
}

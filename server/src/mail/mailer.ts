import { createTransport } from 'nodemailer';

import { letterAsHtml } from './letter-html.tsx';
import type { FirmLetter } from './letter.ts';

export type Mailer = (letter: FirmLetter) => Promise<unknown>;

const TIMEOUT_MS = 15_000;

/** Mail goes out from the operator's address under the firm's name, and replies go to the firm. */
export function createMailer(smtpUrl: string, fromAddress: string): Mailer {
  const url = new URL(smtpUrl);
  for (const setting of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(setting, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return (letter) =>
    transport.sendMail({
      from: { name: letter.firmName, address: fromAddress },
      replyTo: letter.replyTo ?? undefined,
      to: letter.to,
      subject: letter.subject,
      text: letterAsText(letter),
      html: letterAsHtml(letter),
      attachments: letter.attachments?.map(({ name, type, base64 }) => ({
        filename: name,
        contentType: type,
        content: Buffer.from(base64, 'base64'),
      })),
    });
}

function letterAsText({ paragraphs, action, footnote, firmName }: FirmLetter): string {
  const link = action && `${action.label}:\n${action.url}`;
  return [...paragraphs, link, footnote, firmName].filter(Boolean).join('\n\n');
}

import { EXPORT_EXTENSIONS, type ExportFormat } from '@feenote/domain/api/documents';
import type { Sending } from '@feenote/domain/api/invoices';
import { invoiceFileName } from '@feenote/domain/file-names';

const REASONS = {
  postponed: 'The mail server has not taken it yet. Feenote keeps trying.',
  expired: 'The mail server did not take it in five days of trying.',
  addressRefused: 'This address was refused. Check it and send again.',
  contentRefused: 'The mail server refused the message. Its files may be too large.',
  voided: 'The invoice was voided before the mail left.',
};
export type Setback = keyof typeof REASONS;

const DROPPED = 'The server was restored from a backup, so this mail may not have left.';

export interface SendingRow extends Pick<Sending, 'id' | 'createdAt' | 'sentAt'> {
  number: string;
  recipient: string;
  formats: string;
  setback: Setback | null;
  isQueued: number;
}

export function toSending(row: SendingRow): Sending {
  const { id, recipient, createdAt, sentAt } = row;
  const formats = JSON.parse(row.formats) as ExportFormat[];
  const fileNames = formats.map((format) => invoiceFileName(row, EXPORT_EXTENSIONS[format]));
  return { id, to: recipient, fileNames, createdAt, sentAt, ...standingOf(row) };
}

function standingOf({ sentAt, setback, isQueued }: SendingRow): Pick<Sending, 'status' | 'reason'> {
  if (sentAt !== null) return { status: 'sent', reason: null };
  if (isQueued) return { status: 'waiting', reason: setback && REASONS[setback] };
  // Only a restore takes a mail from the queue without saying why.
  const wasDropped = setback === null || setback === 'postponed';
  return { status: 'failed', reason: wasDropped ? DROPPED : REASONS[setback] };
}

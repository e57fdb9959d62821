/** What a mail says. Every part is plain text. */
export interface Letter {
  to: string;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  /** Small print under the rest, such as when a link expires. */
  footnote?: string;
  attachments?: Attachment[];
}

export interface Attachment {
  name: string;
  type: string;
  base64: string;
}

/** A letter under its firm's name, as it waits in the queue. */
export interface FirmLetter extends Letter {
  firmName: string;
  replyTo: string | null;
}

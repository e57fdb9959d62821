const MARKED_TEXT = /^feenote:(\S+)\s*(.*)$/s;

/** The marker comes first, so that it survives where Xero cuts a long text short. */
export function withMarker(marker: string, text = ''): string {
  return `feenote:${marker} ${text}`.trim();
}

export function splitMarker(marked: string | null = null): { marker: string | null; text: string } {
  const whole = marked ?? '';
  const [, marker = null, text = whole] = MARKED_TEXT.exec(whole) ?? [];
  return { marker, text };
}

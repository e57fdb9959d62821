/** An export's name, without the characters that a prefix such as `2027/` would break a path with. */
export function invoiceFileName(invoice: { number: string | null }, extension: string): string {
  const name = (invoice.number ?? 'Draft invoice')
    .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, '-')
    .replace(/^-+/, '');
  return `${name}.${extension}`;
}

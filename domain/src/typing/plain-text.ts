/** For reading a number or an address: Latin digits and signs, and nothing invisible. */
export function plainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, latinDigit)
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ' ')
    .trim();
}

/** Arabic and Persian keypads have digits of their own, whose codes end in 0 to 9. */
function latinDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

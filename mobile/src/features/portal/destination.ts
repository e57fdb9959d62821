const SCHEMES_FOR_OTHER_APPS = /^(https|mailto|tel):/;

/** Where an address that the portal leads to may open. */
export function destinationOf(url: string, origins: string[]): 'webView' | 'otherApp' | 'nowhere' {
  // The slash ends the host, so that `firm.example.evil.example` is not taken for `firm.example`.
  if (origins.some((origin) => `${url}/`.startsWith(`${origin}/`))) return 'webView';
  return SCHEMES_FOR_OTHER_APPS.test(url) ? 'otherApp' : 'nowhere';
}

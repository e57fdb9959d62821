import { CONSENT_RETURN_URL } from '@feenote/domain/api/accounting';

/** Where a link from outside the app leads. Null stays on the open screen. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!link.path.startsWith(CONSENT_RETURN_URL)) return link.path;
  // Android also hands the browser sheet's return to the router. The screen that opened the sheet
  // is still there, unless the system ended the app meanwhile.
  return link.initial ? '/(signed-in)/(tabs)/(more)/settings/integrations' : null;
}

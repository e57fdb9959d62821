// Every address names its client. Someone who is two clients can then have both open, and no page
// or form is taken for the other one's.

export function invoicesPath(clientId: string): string {
  return `/portal/${clientId}`;
}

export function invoicePath({ clientId, id }: { clientId: string; id: string }): string {
  return `/portal/${clientId}/invoices/${id}`;
}

export function messagesPath(clientId: string): string {
  return `/portal/${clientId}/messages`;
}

export function latestMessagePath(clientId: string): string {
  return `${messagesPath(clientId)}#latest`;
}

export function dataPath(clientId: string): string {
  return `/portal/${clientId}/data`;
}

export function freshLinkPath(clientId: string): string {
  return `/portal/${clientId}/link`;
}

export function signOutPath(clientId: string): string {
  return `/portal/${clientId}/sign-out`;
}

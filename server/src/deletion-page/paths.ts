export const START_PATH = '/delete-account';

/** What follows the mailed link. Each step's address carries the link's token. */
export type Step = 'confirm' | 'cancel' | 'export' | 'close-firm' | 'keep-firm' | 'firm-export';

export function userPath(step: Step, token: string): string {
  return `${START_PATH}/user/${step}?token=${token}`;
}

export function clientPath(step: Step, token: string, clientId: string): string {
  return `${START_PATH}/clients/${clientId}/${step}?token=${token}`;
}

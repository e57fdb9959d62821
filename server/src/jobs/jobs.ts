import { deliverMail } from '../mail/deliver-mail.ts';
import type { Job } from './runner.ts';

// Mail comes last, since the others queue some.
export const JOBS: Job[] = [deliverMail];

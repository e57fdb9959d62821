import type { Member } from '@feenote/domain/api/accounts';

import { isTimekeeperIdTaken, updateMember } from './queries.ts';
import type { FirmContext } from '../../context.ts';
import { brokenRule } from '../../http/refusal.ts';

export function saveMember(context: FirmContext, member: Member): void {
  if (isTimekeeperIdTaken(context, member)) {
    throw brokenRule('timekeeperId', 'Someone else in the firm already has this ID.');
  }
  updateMember(context, member);
}

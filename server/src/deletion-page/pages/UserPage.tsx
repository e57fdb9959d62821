import type { OwnOutlook } from '@feenote/domain/api/deletion';
import type { VNode } from 'preact';

import { Action } from './Action.tsx';
import { Frame } from './Frame.tsx';
import { FIRM_FATES, userFates } from '../../pages/deletion-fates.ts';
import { DownloadLink } from '../../pages/DownloadLink.tsx';
import { EarlierRequest } from '../../pages/EarlierRequest.tsx';
import { Fates } from '../../pages/Fates.tsx';
import { Notice } from '../../pages/Notice.tsx';
import type { LinkedUser } from '../links.ts';
import { userPath } from '../paths.ts';

interface Props {
  context: LinkedUser;
  outlook: OwnOutlook;
}

export function UserPage({ context, outlook }: Props): VNode {
  const { firm, user } = context;
  const { request, isLastAdmin, firmClosesOn } = outlook;
  const mustChoose = isLastAdmin && !request;
  const reader = { firmName: firm.name, name: user.name };
  return (
    <Frame {...headingOf({ context, outlook })} reader={reader}>
      <EarlierRequest context={context} subjectId={mustChoose ? firm.id : user.id} />
      {firmClosesOn && <FirmClosing context={context} closesOn={firmClosesOn} />}
      {mustChoose && !firmClosesOn && <LastAdminChoices context={context} outlook={outlook} />}
      {!mustChoose && <OwnDeletion context={context} outlook={outlook} />}
    </Frame>
  );
}

function headingOf({ context, outlook }: Props): { title: string; lead: string } {
  const when = `will be erased on ${context.formats.day(outlook.eraseOn)}. Until then you can change your mind.`;
  if (outlook.request) return { title: 'Request received', lead: `Your account ${when}` };
  if (!outlook.isLastAdmin) {
    return { title: 'Delete your account', lead: `If you ask today, it ${when}` };
  }
  if (outlook.firmClosesOn) {
    return { title: 'The firm is closing', lead: 'Your account will be erased with it.' };
  }
  return {
    title: 'You are the firm’s only admin',
    lead: 'To delete your account, hand the firm over to a colleague, or close it.',
  };
}

function OwnDeletion({ context: { token }, outlook }: Props): VNode {
  return (
    <>
      <Fates {...userFates(outlook)} />
      <DownloadLink href={userPath('export', token)} label="Download my data first" />
      {outlook.request ? (
        <Action path={userPath('cancel', token)} label="Keep my account" look="outlined" />
      ) : (
        <Action path={userPath('confirm', token)} label="Request deletion" look="danger" />
      )}
    </>
  );
}

function LastAdminChoices({ context: { formats, token }, outlook }: Props): VNode {
  return (
    <>
      <section class="card stack">
        <div>
          <h2>Hand it over</h2>
          <p class="lead">
            Sign in to the app, and make someone else an admin under Settings &gt; Team. If you are
            locked out, set a new password first.
          </p>
        </div>
        <a class="button" href="/forgot-password">
          Recover access
        </a>
      </section>
      <div>
        <h2>Or close the firm</h2>
        <p class="lead">
          Your team is told now, and everything is erased on {formats.day(outlook.eraseOn)}. Until
          then you can change your mind.
        </p>
      </div>
      <Fates {...FIRM_FATES} />
      <DownloadLink href={userPath('firm-export', token)} label="Download the firm’s data" />
      <Action path={userPath('close-firm', token)} label="Close the firm" look="danger" />
    </>
  );
}

function FirmClosing({ context, closesOn }: { context: LinkedUser; closesOn: string }): VNode {
  const { firm, formats, token, user } = context;
  return (
    <>
      <Notice
        tone="caution"
        title={`${firm.name} closes on ${formats.day(closesOn)}`}
        text="Every account, client, entry and invoice of the firm is erased on that day."
      />
      {user.active && user.role === 'admin' && (
        <>
          <DownloadLink href={userPath('firm-export', token)} label="Download the firm’s data" />
          <Action path={userPath('keep-firm', token)} label="Keep the firm open" look="outlined" />
        </>
      )}
    </>
  );
}

import type { ComponentChildren, VNode } from 'preact';

import { Field } from '../../../server/src/pages/Field.tsx';
import { LONGEST_LATENCY_MS, type Positions } from '../switches.ts';

export function SwitchForms({ positions }: { positions: Positions }): VNode {
  return (
    <>
      <Latency milliseconds={positions.latencyMs} />
      <Toggle name="forceConflict" title="Force conflicts" isOn={positions.forceConflict}>
        The next change to each entry finds that it was edited elsewhere.
      </Toggle>
      <Toggle name="rejectRefresh" title="Reject refreshes" isOn={positions.rejectRefresh}>
        The app returns to Sign in once its access token expires.
      </Toggle>
      <ExpireTokens />
    </>
  );
}

function Latency({ milliseconds }: { milliseconds: number }): VNode {
  return (
    <SwitchForm>
      <Field
        label="Latency in milliseconds"
        name="latencyMs"
        type="number"
        min={0}
        max={LONGEST_LATENCY_MS}
        value={milliseconds}
        required
      />
      <button class="button plain">Set</button>
    </SwitchForm>
  );
}

interface ToggleProps {
  name: keyof Positions;
  title: string;
  isOn: boolean;
  children: string;
}

function Toggle({ name, title, isOn, children }: ToggleProps): VNode {
  return (
    <SwitchForm>
      <div>
        <strong id={name}>{title}</strong>
        <p class="quiet">{children}</p>
      </div>
      <button
        class={isOn ? 'button' : 'button plain'}
        name={name}
        value={String(!isOn)}
        aria-describedby={name}
      >
        {isOn ? 'Turn off' : 'Turn on'}
      </button>
    </SwitchForm>
  );
}

function ExpireTokens(): VNode {
  return (
    <SwitchForm>
      <div>
        <strong>Access tokens</strong>
        <p class="quiet">Expire them, and each phone refreshes on its next call.</p>
        <p id="expired" class="done">
          The tokens have expired.
        </p>
      </div>
      <button class="button plain" name="expireTokens" value="true">
        Expire
      </button>
    </SwitchForm>
  );
}

function SwitchForm({ children }: { children: ComponentChildren }): VNode {
  return (
    <form class="control" method="post" action="/dev/forms/switches">
      {children}
    </form>
  );
}

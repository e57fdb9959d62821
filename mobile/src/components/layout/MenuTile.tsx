import { type ReactNode, useState } from 'react';

import type { IconName } from '../Icon';
import { ActionTile } from './ActionTile';
import { type MenuItem, MenuSheet } from './MenuSheet';

interface Props {
  icon: IconName;
  label: string;
  title: string;
  items: MenuItem[];
}

/** A quick action that offers a choice, and stays busy while the chosen one runs. */
export function MenuTile({ icon, label, title, items }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  function watched({ action, ...item }: MenuItem): MenuItem {
    if (!action) return item;
    return { ...item, action: () => showBusyUntil(action()) };
  }

  function showBusyUntil(outcome: unknown): Promise<unknown> {
    setIsBusy(true);
    return Promise.resolve(outcome).finally(() => setIsBusy(false));
  }

  return (
    <>
      <ActionTile icon={icon} label={label} busy={isBusy} onPress={() => setIsOpen(!isBusy)} />
      {isOpen && (
        <MenuSheet title={title} items={items.map(watched)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

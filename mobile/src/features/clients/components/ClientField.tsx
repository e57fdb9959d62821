import type { ClientBasics } from '@feenote/domain/api/clients';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStore } from 'zustand';

import type { FieldProps } from '@/components/form/field-props';
import type { Option } from '@/components/form/options';
import { PickerField } from '@/components/form/PickerField';
import { useAccount } from '@/services/session/useAccount';

import { searchClients } from '../queries';

export function ClientField<Values extends FieldValues>(
  props: FieldProps<Values, string>,
): ReactNode {
  const clients = useStore(useAccount().records.clients.store);

  function optionOf(id: string): Option | undefined {
    const client = clients.get(id);
    return client && toOption(client);
  }

  return (
    <PickerField
      placeholder="Choose a client"
      emptyMessage="There are no clients yet. Add one under Clients."
      optionOf={optionOf}
      source={(text) => searchClients(clients, text).map(toOption)}
      {...props}
    />
  );
}

function toOption({ id, name, code }: ClientBasics): Option {
  return { value: id, label: name, note: code };
}

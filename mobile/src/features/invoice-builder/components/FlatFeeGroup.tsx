import type { Case } from '@feenote/domain/api/cases';
import type { ReactNode } from 'react';

import type { FormControl } from '@/components/form/field-props';
import { SwitchField } from '@/components/form/SwitchField';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

import type { BuilderValues } from '../builder-form';

interface Props {
  control: FormControl<BuilderValues>;
  matter: Case;
}

export function FlatFeeGroup({ control, matter }: Props): ReactNode {
  const { money } = useFormats();
  const { flatFee } = matter.unbilled;
  return (
    <Group>
      {flatFee === null ? (
        <ListRow title="Flat fee" value="Already invoiced" />
      ) : (
        <ListRow title="Flat fee" amount={money(flatFee)} />
      )}
      <SwitchField
        control={control}
        name="showHours"
        label="Show hours"
        hint="Lists the ticked time at no charge"
      />
    </Group>
  );
}

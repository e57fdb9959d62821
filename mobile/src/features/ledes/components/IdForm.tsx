import { ledesIdSchema } from '@feenote/domain/api/ledes';
import { orBlank } from '@feenote/domain/api/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { showToast } from '@/components/feedback/show-toast';
import { FormError } from '@/components/form/FormError';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Grid } from '@/components/layout/Grid';
import { themedStyles } from '@/theme/theme';

import type { Detail } from '../queries';
import { IdField } from './IdField';

interface Props {
  label: string;
  detail: Detail;
  isOptional: boolean;
  save: (value: string | null) => Promise<unknown>;
  onClose: () => void;
}

export function IdForm({ label, detail, isOptional, save, onClose }: Props): ReactNode {
  const styles = useStyles();
  const schema = z.object({ value: isOptional ? orBlank(ledesIdSchema) : ledesIdSchema });
  const { control, submit } = useSchemaForm(schema, { value: detail.value ?? '' });

  async function saveAndClose({ value }: { value: string | null }): Promise<void> {
    await save(value);
    showToast(`${label} saved`);
    onClose();
  }

  return (
    <View style={styles.form}>
      <IdField control={control} name="value" label={label} hint={detail.message} autoFocus />
      <FormError control={control} />
      <Grid minWidth={100}>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" onPress={() => submit(saveAndClose)} />
      </Grid>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  form: { gap: space.medium, padding: space.edge },
}));

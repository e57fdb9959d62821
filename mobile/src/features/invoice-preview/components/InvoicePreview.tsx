import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { useDevice } from '@/device/useDevice';
import { themedStyles } from '@/theme/theme';

import { type Previewed, usePreview } from '../queries';
import { PrintBar } from './PrintBar';

export function InvoicePreview({ previewed }: { previewed: Previewed }): ReactNode {
  const styles = useStyles();
  const { DocumentView } = useDevice();
  const query = usePreview(previewed);
  return (
    <FormScreen title="Preview">
      <Loaded query={query}>
        {({ html, warning }) => (
          <>
            {warning !== null && (
              <View style={styles.warning}>
                <Notice tone="caution" message={warning} />
              </View>
            )}
            <DocumentView html={html} label="The invoice" />
            <PrintBar previewed={previewed} />
          </>
        )}
      </Loaded>
    </FormScreen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  warning: { paddingHorizontal: space.edge, paddingBottom: space.medium },
}));

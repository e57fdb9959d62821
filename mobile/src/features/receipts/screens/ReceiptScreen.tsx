import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { useReceiptImage } from '../hooks/useReceiptImage';

export function ReceiptScreen(): ReactNode {
  const { url } = useLocalSearchParams<{ url: string }>();
  const image = useReceiptImage(url);
  return (
    <FormScreen title="Receipt">
      <Loaded query={image}>
        {(uri) => <ZoomablePhoto uri={uri} label="Photo of the receipt" />}
      </Loaded>
    </FormScreen>
  );
}

import type { ExportFormat } from '@feenote/domain/api/documents';

import type { IconName } from '@/components/Icon';

export const EXPORT_FORMATS: Record<ExportFormat, { icon: IconName; label: string; note: string }> =
  {
    pdf: { icon: 'document-outline', label: 'PDF', note: 'To read and print' },
    docx: { icon: 'document-text-outline', label: 'Word', note: 'An editable copy' },
    ledes: { icon: 'grid-outline', label: 'LEDES', note: '1998B, for e-billing' },
  };

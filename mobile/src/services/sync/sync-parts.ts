import type { Api } from '@/services/api/api';
import type { Records } from '@/storage/records';

export interface SyncParts {
  api: Api;
  records: Records;
  newId: () => string;
}

import { printAsync } from 'expo-print';
import { z } from 'zod';

import type { NamedFile } from '../device';
import { writeSharedFile } from './share-file';

// iOS reports a dialog that was closed without printing as an error.
const closedSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

export async function printPdf(file: NamedFile): Promise<void> {
  try {
    await printAsync({ uri: writeSharedFile(file).uri });
  } catch (error) {
    if (!closedSchema.safeParse(error).success) throw error;
  }
}

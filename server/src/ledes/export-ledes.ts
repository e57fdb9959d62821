import type { ErrorBody } from '@feenote/domain/api/errors';
import { hasGaps, LEDES_INCOMPLETE, type LedesGaps } from '@feenote/domain/api/ledes';
import { invoiceFileName } from '@feenote/domain/file-names';

import { describeGaps, findGaps } from './gaps.ts';
import { getLedesSource } from './source.ts';
import { writeLedes } from './write-ledes.ts';
import type { FirmContext } from '../context.ts';
import { Refusal, wrongState } from '../http/refusal.ts';
import type { Download } from '../http/send-download.ts';

class IncompleteRefusal extends Refusal {
  constructor(private readonly gaps: LedesGaps) {
    super(422, LEDES_INCOMPLETE, describeGaps(gaps));
  }

  override toBody(): ErrorBody & LedesGaps {
    return { ...super.toBody(), ...this.gaps };
  }
}

/** LEDES cannot mark a draft or a void invoice, which a receiver would take for a bill to pay. */
export async function exportLedes(context: FirmContext, id: string): Promise<Download> {
  const source = await getLedesSource(context, id);
  const { status, number, issueDate } = source.invoice;
  if (status === 'void') throw wrongState('void', 'A void invoice has no LEDES file.');

  const gaps = findGaps(source);
  if (hasGaps(gaps)) throw new IncompleteRefusal(gaps);
  if (number === null || issueDate === null) {
    throw wrongState('draft', 'Finalize this invoice first: a LEDES file needs its number.');
  }

  return {
    name: invoiceFileName(source.invoice, 'txt'),
    type: 'text/plain',
    bytes: Buffer.from(await writeLedes(source, { number, issueDate })),
  };
}

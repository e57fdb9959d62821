import { type Invoice, invoiceSchema, type NewDraft } from '@feenote/domain/api/invoices';
import { matchesRecord } from '@feenote/domain/api/sync';
import { draftProblem } from '@feenote/domain/billing/draft-rules';
import { router } from 'expo-router';

import { showToast } from '@/components/feedback/show-toast';
import type { FormControl } from '@/components/form/field-props';
import { useEditedFields } from '@/components/form/useEditedFields';
import { useModalForm } from '@/components/form/useModalForm';
import type { LocalEntry } from '@/features/entries/entry-summary';
import { usePreviewUnsavedDraft } from '@/features/invoice-preview/hooks/useUnsavedDraft';
import { useFinalize } from '@/features/invoices/hooks/useFinalize';
import { messageOf } from '@/services/api/errors';
import { useOnlineSave } from '@/services/queries/useOnlineSave';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { type BuilderValues, firstValues, type Terms, termsSchema } from '../builder-form';
import type { Materials } from '../queries';
import { type Selection, useSelection } from './useSelection';

interface Builder {
  control: FormControl<BuilderValues>;
  selection: Selection;
  preview: () => Promise<void>;
  saveDraft: () => Promise<void>;
  saveAndFinalize: () => Promise<void>;
}

const CHANGED_ELSEWHERE = 'Someone else changed this draft too. Check it, then finalize.';

export function useBuilder(materials: Materials): Builder {
  const { typed } = useFormats();
  const today = useToday();
  const form = useModalForm(termsSchema(typed), firstValues(materials, typed, today));
  const selection = useSelection(form.control, materials);
  const saveOnline = useOnlineSave('/invoices', invoiceSchema, materials.draft?.id);
  const edited = useEditedFields<NewDraft>(materials.draft);
  const { ask, finalize } = useFinalize();
  const previewDraft = usePreviewUnsavedDraft();
  const { subtotal, total } = selection.sums;

  function submit(proceed: (terms: Terms) => unknown): Promise<void> {
    return form.submit((terms) => {
      const problem = draftProblem(terms, subtotal);
      if (!problem) return proceed(terms);
      return form.setError(problem.field, { message: problem.message }, { shouldFocus: true });
    });
  }

  function draftOf(terms: Terms): NewDraft {
    const idsOf = (kind: LocalEntry['kind']): string[] =>
      selection.ticked.filter((entry) => entry.local.kind === kind).map((entry) => entry.id);
    const entries = { timeEntryIds: idsOf('timeEntry'), expenseIds: idsOf('expense') };
    return { ...terms, ...entries, caseId: materials.matter.id };
  }

  const store = (terms: Terms): Promise<Invoice> => saveOnline(edited(draftOf(terms)));

  function showInvoice({ id }: Invoice, message?: string): void {
    form.finish(message, materials.draft ? undefined : () => router.navigate(`/invoices/${id}`));
  }

  async function saveAndFinalize(terms: Terms): Promise<void> {
    if (!(await ask({ total, dueDate: terms.dueDate }))) return;
    const draft = await store(terms);
    const hasTermsShown = matchesRecord(terms, draft);
    // The draft is saved whatever happens next, and its screen shows any correction.
    if (hasTermsShown) {
      await finalize(draft.id, total).catch((error: unknown) => showToast(messageOf(error), 'bad'));
    } else {
      showToast(CHANGED_ELSEWHERE, 'bad');
    }
    showInvoice(draft);
  }

  return {
    control: form.control,
    selection,
    preview: () => submit((terms) => previewDraft(draftOf(terms))),
    saveDraft: () => submit(async (terms) => showInvoice(await store(terms), 'Draft saved')),
    saveAndFinalize: () => submit(saveAndFinalize),
  };
}

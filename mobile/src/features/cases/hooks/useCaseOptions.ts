import type { CaseBasics } from '@feenote/domain/api/cases';
import { useStore } from 'zustand';

import type { Option, OptionSearch } from '@/components/form/options';
import { joinDetails } from '@/components/join-details';
import { useHasPulled } from '@/features/sync/hooks/useHasPulled';
import { useAccount } from '@/services/session/useAccount';

import { offerCases } from '../case-search';
import { useRecentCases } from './useRecentCases';

interface CaseOptions {
  optionOf: (id: string) => Option | undefined;
  search: OptionSearch;
  emptyMessage: string;
}

/** The open cases for a picker, recent ones first, from the phone's store alone. */
export function useCaseOptions(): CaseOptions {
  const cases = useStore(useAccount().records.cases.store);
  const recent = useRecentCases();
  const hasPulled = useHasPulled();
  return {
    optionOf: (id) => {
      const matter = cases.get(id);
      return matter && toOption(matter);
    },
    search: (text) => offerCases(cases, recent, text).map(toOption),
    emptyMessage: hasPulled
      ? 'There are no open cases. An admin can add one to a client.'
      : 'Your firm’s cases are still loading.',
  };
}

function toOption({ id, title, clientName, matterNo }: CaseBasics): Option {
  return { value: id, label: title, note: joinDetails(clientName, matterNo) };
}

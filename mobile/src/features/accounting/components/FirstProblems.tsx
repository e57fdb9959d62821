import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Section } from '@/components/layout/Section';

import { useProblems } from '../queries';
import { ProblemNotice } from './ProblemNotice';

const SHOWN_OF_EACH_KIND = 3;

/** The start of the list of problems, and the way to the rest. */
export function FirstProblems(): ReactNode {
  const { items, error, hasMore, retry } = useProblems();
  if (!items) return error && <ErrorState error={error} onRetry={retry} />;
  const [failed, toEnter] = partition(items, ({ kind }) => kind === 'failed');
  const isCutShort = hasMore || Math.max(failed.length, toEnter.length) > SHOWN_OF_EACH_KIND;
  return (
    <>
      {failed.slice(0, SHOWN_OF_EACH_KIND).map((problem) => (
        <ProblemNotice key={problem.id} problem={problem} />
      ))}
      {toEnter.length > 0 && (
        <Section title="For the bookkeeper">
          {toEnter.slice(0, SHOWN_OF_EACH_KIND).map((problem) => (
            <ProblemNotice key={problem.id} problem={problem} />
          ))}
        </Section>
      )}
      {isCutShort && (
        <Button
          label="See all that need attention"
          variant="secondary"
          onPress={() => router.navigate('/settings/books-problems')}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListStatus } from '@/components/feedback/ListStatus';
import { Loading } from '@/components/feedback/Loading';
import { Header } from '@/components/layout/Header';
import { ListPage } from '@/components/layout/ListPage';
import { usePageStyles } from '@/components/layout/page-styles';
import { Screen } from '@/components/layout/Screen';

import { ProblemNotice } from '../components/ProblemNotice';
import { useProblems } from '../queries';

export function ProblemsScreen(): ReactNode {
  const problems = useProblems();
  const styles = usePageStyles();
  const empty = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="good"
      title="Nothing needs attention"
      message="Whatever your books refuse, or your bookkeeper must enter, shows here."
    />
  );
  return (
    <Screen>
      <Header title="Needs attention" />
      <ListPage
        items={problems.items ?? []}
        // The key keeps a row that the list reuses from staying busy for another problem.
        renderItem={(problem) => (
          <View key={problem.id} style={styles.gapAbove}>
            <ProblemNotice problem={problem} />
          </View>
        )}
        footer={<ListStatus list={problems} empty={empty} more={<Loading />} />}
        onEndReached={problems.loadMore}
      />
    </Screen>
  );
}

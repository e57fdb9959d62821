import { type Day, localNoon, plusDays } from '@feenote/domain/days';
import { covers, type DaySpan } from '@feenote/domain/event-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/useDevice';
import { useFormats } from '@/services/useFormats';
import { themedStyles } from '@/theme/theme';

import { monthOf, weeksOf } from '../month';
import { DayCell } from './DayCell';
import { PageSwipe } from './PageSwipe';

interface Props {
  chosenDay: Day;
  today: Day;
  events: DaySpan[];
  onChoose: (day: Day) => void;
}

export function MonthGrid({ chosenDay, today, events, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const month = monthOf(chosenDay);
  const weeks = weeksOf(month, useDevice().region.firstWeekday);

  function turnTo(day: Day): void {
    const next = monthOf(day);
    onChoose(covers(next, today) ? today : next.firstDay);
  }
  const turnBack = (): void => turnTo(plusDays(month.firstDay, -1));
  const turnForward = (): void => turnTo(plusDays(month.lastDay, 1));

  const cell = (day: Day): ReactNode => (
    <Column key={day} flex={1}>
      {covers(month, day) && (
        <DayCell
          day={day}
          eventCount={events.filter((event) => covers(event, day)).length}
          isToday={day === today}
          isChosen={day === chosenDay}
          onChoose={onChoose}
        />
      )}
    </Column>
  );

  return (
    <Card flush>
      <MonthTitle month={month} onPrevious={turnBack} onNext={turnForward} />
      <PageSwipe onPrevious={turnBack} onNext={turnForward}>
        <View style={styles.weeks}>
          <Initials week={weeks[0] ?? []} />
          {weeks.map((week) => (
            <Row key={week[0]} gap="none">
              {week.map(cell)}
            </Row>
          ))}
        </View>
      </PageSwipe>
    </Card>
  );
}

interface TitleProps {
  month: DaySpan;
  onPrevious: () => void;
  onNext: () => void;
}

function MonthTitle({ month, onPrevious, onNext }: TitleProps): ReactNode {
  const styles = useStyles();
  const { locale } = useDevice().region;

  return (
    <View style={styles.title}>
      <IconButton icon="chevron-back" label="Previous month" onPress={onPrevious} />
      <Text variant="action" role="heading" aria-live="polite">
        {localNoon(month.firstDay).toLocaleDateString(locale, { month: 'long', year: 'numeric' })}
      </Text>
      <IconButton icon="chevron-forward" label="Next month" onPress={onNext} />
    </View>
  );
}

function Initials({ week }: { week: Day[] }): ReactNode {
  const styles = useStyles();
  const { dayInitial } = useFormats();
  return (
    <View style={styles.initials} aria-hidden>
      {week.map((day) => (
        <Column key={day} flex={1} align="center">
          <Text variant="label" color="quiet" maxFontSizeMultiplier={1.3}>
            {dayInitial(day)}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.medium,
    paddingTop: space.tiny,
  },
  weeks: { paddingHorizontal: space.tiny, paddingBottom: space.small },
  initials: { flexDirection: 'row', paddingBottom: space.tiny },
}));

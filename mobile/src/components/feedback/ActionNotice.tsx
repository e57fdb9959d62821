import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { themedStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from '../Icon';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type Action, useAction } from '../useAction';

export interface NoticeAction {
  label: string;
  onPress: Action;
}

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  amount?: string | null;
  message: string;
  actions: NoticeAction[];
}

/** A notice that is dealt with where it stands. */
export function ActionNotice({ tone, icon, title, amount, message, actions }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.tint[tone] }]}>
      <Icon name={icon} color={tone} />
      <Column gap="none" flex={1}>
        <Row gap="tiny" spread wrap>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {Boolean(amount) && (
            <Text variant="strong" color={tone} tabular>
              {amount}
            </Text>
          )}
        </Row>
        <Text variant="detail" color={tone}>
          {message}
        </Text>
        <View style={actions.length > 0 && styles.links}>
          {actions.map((action) => (
            <ActionLink key={action.label} tone={tone} {...action} />
          ))}
        </View>
      </Column>
    </View>
  );
}

function ActionLink({ tone, label, onPress }: NoticeAction & { tone: Tone }): ReactNode {
  const styles = useStyles();
  const { run, isRunning } = useAction(onPress);
  return (
    <Touchable style={styles.link} onPress={run} disabled={isRunning} aria-label={label}>
      <Text variant="strong" color={tone} underlined>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.medium,
    padding: space.edge,
    borderRadius: radius.card,
  },
  // A link is as tall as a touch target, so it brings most of the padding below it.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.edge,
    marginBottom: -space.medium,
  },
  link: { justifyContent: 'center', minWidth: size.touch, minHeight: size.touch },
}));

import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { TextColor } from '@/theme/colors';
import { themedStyles } from '@/theme/theme';

import { Badge, type BadgeProps } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: TextColor;
  /** Sets the title as running text, with room for more lines. */
  isSentence?: boolean;
  subtitle?: string | null;
  leading?: ReactNode;
  /** At the far end: a sum in bold, a quiet value, a badge, and then anything else. */
  amount?: string | null;
  value?: string | null;
  badge?: BadgeProps | null;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactNode {
  const { title, titleColor, subtitle, leading, amount, value, badge, ...rest } = props;
  const { isSentence, trailing, chevron, onPress, ...accessibility } = rest;
  const styles = useStyles();

  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text
          variant={isSentence ? 'detail' : 'strong'}
          color={titleColor}
          numberOfLines={isSentence ? 5 : 2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="quiet" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      <Figures amount={amount} value={value} badge={badge} />
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={() => onPress()} {...accessibility}>
      {content}
    </Touchable>
  );
}

function Figures({ amount, value, badge }: Pick<Props, 'amount' | 'value' | 'badge'>): ReactNode {
  const styles = useStyles();
  if (!amount && !value && !badge) return null;
  return (
    <View style={styles.figures}>
      {Boolean(amount) && (
        <Text variant="strong" tabular>
          {amount}
        </Text>
      )}
      {Boolean(value) && (
        <Text variant={amount ? 'caption' : 'detail'} color="quiet" align="right">
          {value}
        </Text>
      )}
      {badge && <Badge {...badge} />}
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: size.control,
    paddingHorizontal: space.edge,
    paddingVertical: space.medium,
  },
  words: { flex: 1, gap: 3 },
  figures: { alignItems: 'flex-end', gap: 3, maxWidth: '55%' },
}));

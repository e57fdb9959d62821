import { compact } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { type AccessibilityProps, useWindowDimensions, View } from 'react-native';

import type { TextColor } from '@/theme/colors';
import { themedStyles } from '@/theme/theme';

import { type Figures, RowFigures, widthOfFigures } from './RowFigures';
import { useRoom } from './useRoom';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends Figures, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: TextColor;
  /** Sets the title as running text, with room for more lines. */
  isSentence?: boolean;
  /** Each part of a list takes exactly one line. */
  subtitle?: string | string[] | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
}

// The page's margins and the row's, around the least that a title needs.
const LEAST_WIDTH = 186;
const LEADING_WIDTH = 52;

export function ListRow(props: Props): ReactNode {
  const { leading, trailing, chevron, onPress } = props;
  const styles = useStyles();
  const widthNeeded = LEAST_WIDTH + (leading ? LEADING_WIDTH : 0) + widthOfFigures(props);
  const isStacked = useRoom() < widthNeeded;

  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Words {...props} />
        {isStacked && <RowFigures figures={props} isBelow />}
      </View>
      {!isStacked && <RowFigures figures={props} />}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      style={styles.row}
      onPress={() => onPress()}
      {...pick(props, ['role', 'aria-checked', 'aria-label'])}
    >
      {content}
    </Touchable>
  );
}

function Words({ title, titleColor, isSentence, subtitle, onPress }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();

  /** A row that opens nothing is never cut, as its words can be read nowhere else. */
  function mostLines(usualCount: number): number | undefined {
    return onPress && Math.round(usualCount * fontScale);
  }

  const subtitleLines = Array.isArray(subtitle) ? 1 : mostLines(3);
  return (
    <>
      <Text
        variant={isSentence ? 'detail' : 'strong'}
        color={titleColor}
        numberOfLines={mostLines(isSentence ? 5 : 2)}
      >
        {title}
      </Text>
      {compact([subtitle].flat()).map((part, index) => (
        <Text key={index} variant="caption" color="quiet" numberOfLines={subtitleLines}>
          {part}
        </Text>
      ))}
    </>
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
}));

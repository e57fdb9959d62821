import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ segments, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track} role="radiogroup">
      {segments.map((segment) => {
        const isChosen = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            style={styles.target}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(segment.value)}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="control"
                color={isChosen ? 'onAccent' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
    backgroundColor: colors.tint.quiet,
  },
  target: { flex: 1, height: size.touch, paddingVertical: space.tiny },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.inner },
  chosen: { backgroundColor: colors.accent },
}));

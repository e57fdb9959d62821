import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

interface Props {
  /** The least that a cell needs at the usual text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal cells side by side, which wrap on a narrow phone or with large text. */
export function Grid({ minWidth = 130, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <Row wrap align="stretch">
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Row>
  );
}

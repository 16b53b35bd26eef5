import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from './Layout';

/** At the usual text size, two fit inside a card on the narrowest phone. */
const LEAST_WIDTH = 120;

/** Gives parts that `grow` equal shares of a row, or a row each once large text needs it. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * fontScale };
  return (
    <Row wrap align="stretch">
      {Children.map(
        children,
        (part) =>
          part && (
            <Row align="stretch" style={column}>
              {part}
            </Row>
          ),
      )}
    </Row>
  );
}

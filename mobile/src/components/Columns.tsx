import { Children, type ReactElement, type ReactNode } from 'react';
import { useGrowth } from './growth';
import { Row } from './Layout';

/** Holds a button's icon and a two-word label at the usual text size. */
const LEAST_WIDTH = 136;

/** Gives parts that `grow` equal shares of a row, or a row each once large text needs it. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * useGrowth() };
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

import { expect, it, jest } from '@jest/globals';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ListCell } from './ListCell';

function layOutAfterShrinking(cell?: typeof ListCell) {
  jest.useFakeTimers();
  const list = (rows: string[]) => (
    <FlashList
      data={rows}
      keyExtractor={(row) => row}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={cell}
    />
  );
  render(list(['first', 'second', 'third']));
  const lateHandlers = screen.root
    .findAll(({ type, props }) => type === 'View' && props.index !== undefined)
    .map(({ props }) => props.onLayout);

  screen.rerender(list(['second']));
  for (const onLayout of lateHandlers)
    act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 90 } } }));
}

it('lets a list take the late layout events of rows that have moved or gone', () => {
  expect(() => layOutAfterShrinking(ListCell)).not.toThrow();
});

it('is needed for as long as FlashList throws without it', () => {
  expect(() => layOutAfterShrinking()).toThrow('not enough layouts');
});

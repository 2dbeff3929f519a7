import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Text } from 'react-native';
import { VirtualList } from '../../../src/components/ui/VirtualList';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildList(rowIds: number[]) {
  return (
    <VirtualList
      data={rowIds}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{`Row ${item}`}</Text>}
    />
  );
}

it('ignores the layout event of a removed row', () => {
  render(buildList(range(3)));
  // FlashList's Jest setup measures each row as 100 high.
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.style?.top === 200,
  ).props;
  screen.rerender(buildList(range(1)));

  const layout = { x: 0, y: 200, width: 400, height: 100 };

  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});

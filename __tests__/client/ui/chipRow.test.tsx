import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { Chip } from '../../../src/components/ui/Chip';
import { ChipRow } from '../../../src/components/ui/ChipRow';
import { SCREEN_PADDING } from '../../../src/theme/metrics';

const VIEWPORT_WIDTH = 320;
const CHIP_WIDTH = 120;
const LABELS = ['All', 'Wanted', 'Rated'];

function buildRow(selectedLabels: string[], ref: RefObject<ScrollView | null>) {
  return (
    <ChipRow ref={ref}>
      {LABELS.map(label => (
        <Chip
          key={label}
          label={label}
          isSelected={selectedLabels.includes(label)}
          onPress={jest.fn()}
        />
      ))}
    </ChipRow>
  );
}

/** Lays the chips out so that only the last one is clipped. */
function renderRow(selectedLabels: string[]) {
  const ref = createRef<ScrollView>();
  render(buildRow(selectedLabels, ref));
  const scrollTo = jest.mocked(ref.current?.scrollTo);
  scrollTo?.mockClear();
  LABELS.forEach((name, index) =>
    fireEvent(screen.getByRole('button', { name }), 'layout', {
      nativeEvent: {
        layout: { x: SCREEN_PADDING + index * CHIP_WIDTH, width: CHIP_WIDTH },
      },
    }),
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: VIEWPORT_WIDTH } },
  });
  return { ref, scrollTo };
}

it('scrolls a clipped selected chip into view', () => {
  const { scrollTo } = renderRow(['Rated']);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 80 }));
});

it('follows a changed selection', () => {
  const { ref, scrollTo } = renderRow(['All']);

  screen.rerender(buildRow(['Rated'], ref));

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 80 }));
});

it('does not scroll to a chip that is in view', () => {
  const { scrollTo } = renderRow(['Wanted']);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll while several chips are selected', () => {
  const { scrollTo } = renderRow(['All', 'Rated']);

  expect(scrollTo).not.toHaveBeenCalled();
});

import type { ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { useIsCompactWidth } from './useIsCompactWidth';

interface MediaBlockProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  heading: ReactNode;
  /** Shares the column of `heading`, or takes the full width below it in a compact window. */
  children: ReactNode;
}

/** Text between `leading` and `trailing` artwork. */
export function MediaBlock({
  leading,
  trailing,
  heading,
  children,
}: MediaBlockProps) {
  const isCompactWidth = useIsCompactWidth();

  return (
    <Stack gap="xs">
      <Row gap="md">
        {leading}
        <Stack gap="xs" isExpanded>
          {heading}
          {!isCompactWidth && children}
        </Stack>
        {trailing}
      </Row>
      {isCompactWidth && children}
    </Stack>
  );
}

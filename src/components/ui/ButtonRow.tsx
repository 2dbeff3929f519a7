import { createContext, type PropsWithChildren } from 'react';
import { Row } from './Row';

export const IsInButtonRowContext = createContext(false);

/** Buttons that share a line while their labels fit, and stack at full width otherwise. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row isWrapping>
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </Row>
  );
}

import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { StorefrontPalette } from './storefrontPalettes';

export interface FacadeProps extends StorefrontPalette {
  interior: ReactNode;
}

/** Repeats the relative path `shape` at `count` positions, `stepX` apart. */
export function repeatRelativePath(
  shape: string,
  x: number,
  y: number,
  stepX: number,
  count: number,
): string {
  return range(count)
    .map(index => `M${x + index * stepX} ${y}${shape}`)
    .join('');
}

import { range } from 'es-toolkit';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { TileRow } from '../ui/TileRow';

/** A hero card over two rows of tiles. */
export function DashboardSkeleton({ heroHeight }: { heroHeight: number }) {
  return (
    <SkeletonGroup>
      <Skeleton height={heroHeight} radius="extraLarge" />
      {range(2).map(rowIndex => (
        <TileRow key={rowIndex}>
          <Skeleton height={104} radius="large" />
          <Skeleton height={104} radius="large" />
        </TileRow>
      ))}
    </SkeletonGroup>
  );
}

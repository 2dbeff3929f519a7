import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { TileRow } from '../ui/TileRow';

/** The placeholder of the venue screen's content below `VenueHero`. */
export function VenueSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton width="62%" height={32} />
      <Skeleton width="54%" height={14} />
      <Skeleton width="40%" height={14} />
      <Skeleton width="80%" height={14} />
      <Row>
        <Skeleton width={104} height={24} />
        <Skeleton width={64} height={24} />
        <Skeleton width={88} height={24} />
      </Row>
      <Skeleton width="32%" height={22} />
      <TileRow>
        <Skeleton height={148} radius="large" />
        <Skeleton height={148} radius="large" />
      </TileRow>
    </SkeletonGroup>
  );
}

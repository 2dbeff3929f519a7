import { range } from 'es-toolkit';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

export function BeanCardSkeleton({ isHero }: { isHero?: boolean }) {
  const bagHeight = isHero ? 132 : 64;
  return (
    <Card isHero={isHero}>
      <Row gap="lg">
        <Skeleton width={bagHeight * 0.7} height={bagHeight} />
        <Stack gap="sm" isExpanded>
          <Skeleton width="70%" height={18} />
          <Skeleton width="45%" height={12} />
          <Skeleton width="90%" height={12} />
        </Stack>
        <Skeleton width={48} height={48} radius="full" />
      </Row>
    </Card>
  );
}

export function LabSkeleton() {
  return (
    <SkeletonGroup hasGutter>
      <Skeleton height={66} radius="large" />
      <BeanCardSkeleton isHero />
      <Row>
        {range(3).map(index => (
          <Skeleton key={index} width="30%" height={36} radius="full" />
        ))}
      </Row>
      {range(3).map(index => (
        <BeanCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

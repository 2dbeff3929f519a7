import { range } from 'es-toolkit';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';
import { POST_AVATAR_SIZE } from './PostLayout';

export function ThreadSkeleton({
  postCount,
  hasGutter,
}: {
  postCount: number;
  hasGutter?: boolean;
}) {
  return (
    <SkeletonGroup gap="xxl" hasGutter={hasGutter}>
      {range(postCount).map(index => (
        <Row key={index} gap="md" align="flex-start">
          <Skeleton
            width={POST_AVATAR_SIZE}
            height={POST_AVATAR_SIZE}
            radius="full"
          />
          <Stack gap="sm" isExpanded>
            <Skeleton width="40%" height={14} />
            <Skeleton height={14} />
            <Skeleton width="70%" height={14} />
            {index % 2 === 1 && <Skeleton height={76} radius="large" />}
          </Stack>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

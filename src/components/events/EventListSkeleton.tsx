import { ListSkeleton } from '../ui/ListSkeleton';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';

export function EventListSkeleton() {
  return (
    <Stack>
      <Skeleton width={96} height={26} />
      <Skeleton height={264} radius="large" />
      <ListSkeleton rowCount={3} />
    </Stack>
  );
}

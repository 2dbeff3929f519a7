import { range } from 'es-toolkit';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

const FIELD_COUNT = 4;

/** Labelled fields, under a preview when `previewHeight` is set. */
export function FormSkeleton({ previewHeight }: { previewHeight?: number }) {
  return (
    <SkeletonGroup gap="lg">
      {previewHeight !== undefined && (
        <Skeleton height={previewHeight} radius="extraLarge" />
      )}
      {range(FIELD_COUNT).map(fieldIndex => (
        <Stack key={fieldIndex} gap="sm">
          <Skeleton width="30%" height={14} />
          <Skeleton height={52} radius="field" />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

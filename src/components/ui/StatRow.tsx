import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';
import { useIsCompactWidth } from './useIsCompactWidth';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps) {
  const valueVariant = useIsCompactWidth() ? 'titleLarge' : 'headlineSmall';

  return (
    <Row gap="md" align="flex-start" justify="space-between" isWrapping>
      {stats.map(({ value, label }) => (
        <Stack key={label} gap="none" accessible>
          <AppText variant={valueVariant}>{value}</AppText>
          <AppText variant="bodySmall" isMuted>
            {label}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

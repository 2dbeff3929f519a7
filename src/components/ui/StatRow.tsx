import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps) {
  return (
    <Row gap="md" align="flex-start" justify="space-between" isWrapping>
      {stats.map(({ value, label }) => (
        <Stack key={label} gap="none" accessible>
          <AppText variant="headlineSmall">{value}</AppText>
          <AppText variant="bodySmall" isMuted>
            {label}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

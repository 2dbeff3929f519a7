import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { MapNotice } from '../../hooks/map/useMapNotice';
import { SPACING } from '../../theme/metrics';
import { StateIllustration } from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MediaBlock } from '../ui/MediaBlock';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';

export function MapNoticeCard({
  notice,
  style,
}: {
  notice: MapNotice;
  style: StyleProp<ViewStyle>;
}) {
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card padding="md" gap="sm" style={style}>
      <Stack aria-live="polite">
        <MediaBlock
          leading={
            <StateIllustration
              name={notice.illustration}
              size={isCompactWidth ? 44 : 64}
            />
          }
          heading={
            <AppText variant="titleLarge" role="heading">
              {notice.title}
            </AppText>
          }
        >
          {!!notice.message && <AppText isMuted>{notice.message}</AppText>}
        </MediaBlock>
      </Stack>
      <Row isWrapping>
        {notice.secondaryAction && (
          <Button
            {...notice.secondaryAction}
            variant="tonal"
            size="small"
            isExpanded
            style={styles.button}
          />
        )}
        <Button
          {...notice.action}
          size="small"
          isExpanded
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });

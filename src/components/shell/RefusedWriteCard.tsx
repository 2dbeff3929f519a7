import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRefusedWriteActions } from '../../hooks/data/useRefusedWriteActions';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { QueuedWrite } from '../../store/writeQueue/writeQueueSlice';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { MENU_TILE_SIZE } from '../ui/MenuRow';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';

export function RefusedWriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation(['app', 'common']);
  const { formatRelativeTime } = useFormatters();
  const { removeWrite, shareText } = useRefusedWriteActions(write);
  const { summary, settledAt } = write;
  const { title, text } = summary;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={CloudAlert} tone="error" size={MENU_TILE_SIZE} />
        <TitleBlock
          title={title}
          subtitle={settledAt ? formatRelativeTime(settledAt) : undefined}
        />
        <IconButton
          icon={Trash}
          variant="text"
          label={joinDetails(t('common:remove'), title)}
          onPress={removeWrite}
        />
      </Row>
      {!!text && (
        <>
          <Card tone="neutral" padding="md">
            <AppText selectable>{text}</AppText>
          </Card>
          <Button
            size="small"
            variant="tonal"
            icon={Share}
            label={t('refusedWrites.share')}
            onPress={() => shareText(text)}
          />
        </>
      )}
    </Card>
  );
}

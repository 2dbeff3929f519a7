import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../../domain/venues/types';
import { useBarActions } from '../../../hooks/business/useBarActions';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { BarEntry } from '../../../hooks/venues/useBarEntries';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { PendingMark } from '../../ui/PendingMark';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';

/** A bar item with the button that takes it off the bar or brings it back. */
export function BarEntryCard({
  venue,
  entry: { barItem, bean },
}: {
  venue: Venue;
  entry: BarEntry;
}) {
  const { t } = useTranslation(['business', 'brewing', 'beans']);
  const { formatDate } = useFormatters();
  const { addAction, removeAction } = useBarActions(venue);
  const { active, method } = barItem;
  const action = active ? removeAction : addAction;

  return (
    <Card padding="md">
      <Row gap="md">
        <BeanArtwork bean={bean} width={50} />
        <Stack gap="xs" isExpanded>
          <AppText variant="titleMedium">{bean.name}</AppText>
          <AppText variant="bodySmall" isMuted>
            {bean.roasterName}
          </AppText>
          <Row isWrapping>
            <Tag
              tone={active ? 'secondary' : 'neutral'}
              label={t(`brewing:methods.${method}`)}
            />
            {active && (
              <AppText variant="bodySmall" isMuted>
                {t('beans:detail.onBarSince', {
                  date: formatDate(barItem.sinceAt),
                })}
              </AppText>
            )}
            {barItem.isPending && <PendingMark isCompact />}
          </Row>
        </Stack>
        <IconButton
          icon={active ? Minus : Plus}
          tone={active ? 'neutral' : 'tertiary'}
          label={t(active ? 'bar.takeOff' : 'bar.bringBack', {
            name: bean.name,
          })}
          isBusy={action.isRunning}
          onPress={() => action.run(bean, method)}
        />
      </Row>
    </Card>
  );
}

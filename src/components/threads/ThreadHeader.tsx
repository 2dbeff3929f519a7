import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import type { ThreadFilter } from '../../../domain/threads/loadedThread';
import type { Venue } from '../../../domain/venues/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { VenueThumbnail } from '../venues/VenueThumbnail';

interface ThreadHeaderProps {
  venue: Venue | undefined;
  filter: ThreadFilter;
  isLinkedPostMissing: boolean;
  onChangeFilter: (filter: ThreadFilter) => void;
}

export function ThreadHeader({
  venue,
  filter,
  isLinkedPostMissing,
  onChangeFilter,
}: ThreadHeaderProps) {
  const { t } = useTranslation(['threads', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const postCount = venue?.postCount ?? 0;

  return (
    <>
      <ScreenHeader
        title={venue?.name ?? t('title')}
        subtitle={
          postCount > 0 ? t('postCount', { count: postCount }) : undefined
        }
        actions={
          venue && (
            <Touchable
              aria-label={t('openVenue', { venueName: venue.name })}
              onPress={() =>
                navigation.navigate('Venue', { venueId: venue.id })
              }
            >
              <VenueThumbnail venue={venue} size={MIN_TOUCH_SIZE} />
            </Touchable>
          )
        }
      />
      {(postCount > 0 || isLinkedPostMissing) && (
        <Stack hasGutter style={styles.filters}>
          <ChipRow>
            <Chip
              label={t('common:all')}
              isSelected={filter === 'all'}
              onPress={() => onChangeFilter('all')}
            />
            <Chip
              label={t('answeredFilter')}
              icon={BadgeCheck}
              isSelected={filter === 'answered'}
              onPress={() => onChangeFilter('answered')}
            />
          </ChipRow>
          {isLinkedPostMissing && (
            <Banner icon={MessageCircleOff} message={t('linkedPostMissing')} />
          )}
        </Stack>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  filters: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));

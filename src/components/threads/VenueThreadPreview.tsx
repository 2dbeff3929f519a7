import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { takeLastConversations } from '../../../domain/threads/buildThreadRows';
import { useThread } from '../../hooks/threads/useThread';
import { useVenue } from '../../hooks/venues/useVenue';
import { ResourceView } from '../shell/ResourceView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { PostContent } from './PostContent';
import { PostLayout } from './PostLayout';
import { ThreadSkeleton } from './ThreadSkeleton';

const PREVIEW_POST_COUNT = 2;
const PREVIEW_LINE_COUNT = 3;

export function VenueThreadPreview({ venueId }: { venueId: string }) {
  const { t } = useTranslation('threads');
  const navigation = useNavigation();
  const venue = useVenue(venueId).data ?? undefined;
  const { rows } = useThread({
    venueId,
    filter: 'all',
    pageSize: PREVIEW_POST_COUNT,
  });
  const postCount = venue?.postCount ?? 0;
  const openThread = () => navigation.navigate('Thread', { venueId });

  return (
    <Stack>
      <SectionHeader
        title={t('title')}
        action={
          postCount > 0
            ? { label: t('showAll', { postCount }), onPress: openThread }
            : undefined
        }
      />
      <ResourceView
        resource={rows}
        skeleton={<ThreadSkeleton postCount={1} />}
        isCompact
      >
        {loadedRows =>
          loadedRows.length === 0 ? (
            <AppText isMuted>{t('emptyMessage')}</AppText>
          ) : (
            takeLastConversations(loadedRows, PREVIEW_POST_COUNT).map(
              ({ post }) => (
                <Touchable key={post.id} onPress={openThread}>
                  <PostLayout post={post} venue={venue}>
                    <PostContent
                      post={post}
                      maxLineCount={PREVIEW_LINE_COUNT}
                    />
                  </PostLayout>
                </Touchable>
              ),
            )
          )
        }
      </ResourceView>
      <Button
        label={postCount > 0 ? t('join') : t('start')}
        icon={MessageCircle}
        variant="outlined"
        size="small"
        onPress={openThread}
      />
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import type { BeanMatch } from '../../hooks/matching/useBeanMatch';
import { useBeanVenues } from '../../hooks/venues/useBeanVenues';
import { BeanArtwork } from '../beans/BeanArtwork';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { MediaBlock } from '../ui/MediaBlock';
import { Row } from '../ui/Row';
import { ScoreRing } from '../ui/ScoreRing';
import { Stack } from '../ui/Stack';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';
import { MatchReason } from './MatchReason';

export function BestMatchCard({ match }: { match: BeanMatch }) {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const isCompactWidth = useIsCompactWidth();
  const {
    bean,
    score,
    explanation: { verdict },
  } = match;
  const nearestVenue = useBeanVenues([bean.id]).data?.[0];

  return (
    <Card
      tone="primary"
      isHero
      onPress={() => navigation.navigate('Bean', { beanId: bean.id })}
    >
      <MediaBlock
        heading={
          <>
            <AppText variant="overline">
              {verdict === 'poor' ? t('lab.closestBean') : t('lab.bestMatch')}
            </AppText>
            <AppText variant="headlineSmall">{bean.name}</AppText>
          </>
        }
        trailing={<BeanArtwork bean={bean} width={isCompactWidth ? 52 : 86} />}
      >
        <MatchReason match={match} />
      </MediaBlock>
      <Row gap="md">
        <ScoreRing score={score} />
        {nearestVenue ? (
          <NearestVenueCaption venue={nearestVenue} />
        ) : (
          <Caption
            title={t(`verdicts.${verdict}`)}
            subtitle={bean.roasterName}
          />
        )}
        <IconTile
          icon={ArrowRight}
          tone="primary"
          variant="filled"
          size={44}
          isRound
        />
      </Row>
    </Card>
  );
}

function NearestVenueCaption({ venue }: { venue: Venue }) {
  const { t } = useTranslation('matching');
  const distance = useDistanceText(venue);
  return (
    <Caption
      title={distance ? t('lab.onBarAway', { distance }) : t('lab.onBarNow')}
      subtitle={venue.name}
    />
  );
}

function Caption({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string | null;
}) {
  return (
    <Stack gap="none" isExpanded>
      <AppText variant="labelLarge">{title}</AppText>
      {!!subtitle && <AppText variant="bodySmall">{subtitle}</AppText>}
    </Stack>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import type { CuratedCityStamp, Stamp } from '../../../domain/passport/types';
import { pickByHash } from '../../../domain/shared/hashText';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { CityStamp } from '../artwork/CityStamp';
import { MediaImage } from '../shell/MediaImage';

const TILT_DEGREES = [-6, -4, -2, 3, 5];

interface PassportStampProps {
  earnedStamp: {
    /** Without `localDate` the stamp is undated. */
    stamp: Pick<Stamp, 'citySlug' | 'city'> & Partial<Pick<Stamp, 'localDate'>>;
    curatedStamp: CuratedCityStamp | null;
  };
  size: number;
}

/** Shows a curator's artwork if there is one and it loads, and otherwise the drawn stamp. */
export function PassportStamp({
  earnedStamp: { stamp, curatedStamp },
  size,
}: PassportStampProps) {
  const { t } = useTranslation('passport');
  const { formatCity } = useFormatters();
  const [failedUrl, setFailedUrl] = useState<string>();
  const artworkUrl = curatedStamp?.artworkUrl;

  return (
    <View
      accessible
      role="img"
      aria-label={t('stampLabel', { city: formatCity(stamp) })}
      style={{
        transform: [
          { rotate: `${pickByHash(TILT_DEGREES, stamp.citySlug)}deg` },
        ],
      }}
    >
      {artworkUrl && artworkUrl !== failedUrl ? (
        <MediaImage
          url={artworkUrl}
          contentFit="contain"
          onError={() => setFailedUrl(artworkUrl)}
          style={{ width: size, height: size }}
        />
      ) : (
        <CityStamp
          citySlug={stamp.citySlug}
          design={
            curatedStamp?.design ??
            getDefaultStampDesign(stamp.citySlug, stamp.city)
          }
          localDate={stamp.localDate}
          size={size}
        />
      )}
    </View>
  );
}

import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import {
  STAMP_FRAMES,
  STAMP_LANDMARKS,
  STAMP_ORNAMENTS,
  type CityStampDesign,
} from '../../../domain/passport/types';
import { ArtworkCanvas } from '../artwork/ArtworkCanvas';
import { CityStamp } from '../artwork/CityStamp';
import { ORNAMENT_SHAPES } from '../artwork/stamps/stampFrames';
import { useStampColors } from '../artwork/stamps/stampInks';
import { InkPicker } from '../business/InkPicker';
import { SwatchGrid } from '../forms/SwatchGrid';
import { SegmentedControl } from '../ui/SegmentedControl';

const THUMBNAIL_SIZE = 62;
const TABS = ['frame', 'landmark', 'ornament'] as const;
/** Null is the skyline that is generated for the city. */
const LANDMARK_OPTIONS = [null, ...STAMP_LANDMARKS];

interface StampDesignFieldsProps {
  citySlug: string;
  design: CityStampDesign;
  onChange: (changes: Partial<CityStampDesign>) => void;
}

/** Takes the design's fields as props and has no name, so typing the name redraws no thumbnail. */
const StampThumbnail = memo(function StampThumbnailView({
  citySlug,
  ...design
}: Omit<CityStampDesign, 'label'> & { citySlug: string }) {
  return (
    <CityStamp
      citySlug={citySlug}
      design={{ ...design, label: '' }}
      size={THUMBNAIL_SIZE}
    />
  );
});

export function StampDesignFields({
  citySlug,
  design: { frame, ink, ornament, landmark },
  onChange,
}: StampDesignFieldsProps) {
  const { t } = useTranslation(['curation', 'business']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('frame');
  const { inkColor } = useStampColors(ink);
  const thumbnailProps = { citySlug, frame, ink, ornament, landmark };

  return (
    <>
      <InkPicker value={ink} onChange={option => onChange({ ink: option })} />
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`stamps.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'frame' && (
        <SwatchGrid
          label={t('stamps.frame')}
          isLabelHidden
          columnCount={4}
          options={STAMP_FRAMES}
          getOptionLabel={(_, index) =>
            t('stamps.option', { label: t('stamps.frame'), number: index + 1 })
          }
          renderOption={option => (
            <StampThumbnail {...thumbnailProps} frame={option} />
          )}
          value={frame}
          onChange={option => onChange({ frame: option })}
        />
      )}
      {tab === 'ornament' && (
        <SwatchGrid
          label={t('stamps.ornament')}
          isLabelHidden
          isRound
          columnCount={6}
          options={STAMP_ORNAMENTS}
          getOptionLabel={option => t(`business:emblems.${option}`)}
          renderOption={option => (
            <ArtworkCanvas width={36} viewBox="-5 -5 10 10">
              <Path d={ORNAMENT_SHAPES[option]} fill={inkColor} />
            </ArtworkCanvas>
          )}
          value={ornament}
          onChange={option => onChange({ ornament: option })}
        />
      )}
      {tab === 'landmark' && (
        <SwatchGrid
          label={t('stamps.landmark')}
          isLabelHidden
          columnCount={4}
          options={LANDMARK_OPTIONS}
          getOptionLabel={(_, index) =>
            t('stamps.option', {
              label: t('stamps.landmark'),
              number: index + 1,
            })
          }
          renderOption={option => (
            <StampThumbnail {...thumbnailProps} landmark={option} />
          )}
          value={landmark}
          onChange={option => onChange({ landmark: option })}
        />
      )}
    </>
  );
}

import { Image } from 'expo-image';
import ImageUp from 'lucide-react-native/icons/image-up';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_STAMP_LABEL_LENGTH } from '../../../domain/curation/schemas';
import type { City } from '../../../domain/map/types';
import type { CuratedCityStamp } from '../../../domain/passport/types';
import { useCityStampEditor } from '../../hooks/curation/useCityStampEditor';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { SPACING } from '../../theme/metrics';
import { CityStamp } from '../artwork/CityStamp';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Stack } from '../ui/Stack';
import { StampDesignFields } from './StampDesignFields';

const DESIGN_HEIGHT_RATIO = 0.18;
/** Uploaded artwork has no design fields below it, so its preview is larger. */
const ARTWORK_HEIGHT_RATIO = 0.28;
/** Leaves room for the name field above the keyboard of a small phone. */
const COMPACT_PREVIEW_SIZE = 88;

interface CityStampFormProps {
  city: City;
  curatedStamp: CuratedCityStamp | undefined;
}

export function CityStampForm({ city, curatedStamp }: CityStampFormProps) {
  const { t } = useTranslation(['curation', 'passport']);
  const { formatCity } = useFormatters();
  const {
    control,
    submission,
    design,
    artworkUri,
    changeDesign,
    pickArtwork,
    removeArtwork,
  } = useCityStampEditor(city, curatedStamp);
  const fullSize =
    useSafeAreaFrame().height *
    (artworkUri ? ARTWORK_HEIGHT_RATIO : DESIGN_HEIGHT_RATIO);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const size = isKeyboardVisible ? COMPACT_PREVIEW_SIZE : fullSize;

  const preview = (
    <Stack hasGutter style={styles.preview}>
      <Card isHero padding="md">
        <Stack
          accessible
          role="img"
          aria-label={t('passport:stampLabel', { city: formatCity(city) })}
          align="center"
        >
          {artworkUri ? (
            <Image
              source={{ uri: artworkUri }}
              contentFit="contain"
              style={{ width: size, height: size }}
            />
          ) : (
            <CityStamp citySlug={city.slug} design={design} size={size} />
          )}
        </Stack>
        <IconButton
          icon={ImageUp}
          label={t('stamps.upload')}
          tone="secondary"
          onPress={pickArtwork}
          style={styles.uploadButton}
        />
      </Card>
    </Stack>
  );

  return (
    <FormScreen
      title={formatCity(city)}
      subtitle={t('stamps.title')}
      submission={submission}
      preview={preview}
    >
      {artworkUri ? (
        <>
          <AppText isMuted align="center">
            {t('stamps.artworkHint')}
          </AppText>
          <Button
            variant="tonal"
            icon={StampIcon}
            label={t('stamps.removeArtwork')}
            onPress={removeArtwork}
          />
        </>
      ) : (
        <>
          <StampDesignFields
            citySlug={city.slug}
            design={design}
            onChange={changeDesign}
          />
          <FormTextField
            control={control}
            name="design.label"
            label={t('stamps.label')}
            autoCapitalize="words"
            characterLimit={MAX_STAMP_LABEL_LENGTH}
          />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: SPACING.md },
  uploadButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});

import { Image } from 'expo-image';
import ImageUp from 'lucide-react-native/icons/image-up';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_STAMP_LABEL_LENGTH } from '../../../domain/curation/schemas';
import type { City } from '../../../domain/map/types';
import type { CuratedCityStamp } from '../../../domain/passport/types';
import { useCityStampEditor } from '../../hooks/curation/useCityStampEditor';
import { SPACING } from '../../theme/metrics';
import { CityStamp } from '../artwork/CityStamp';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';
import { StampDesignFields } from './StampDesignFields';

const PREVIEW_SIZE = 184;
/** Leaves room for the name field above the keyboard of a small phone. */
const COMPACT_PREVIEW_SIZE = 88;

interface CityStampFormProps {
  city: City;
  curatedStamp: CuratedCityStamp | undefined;
}

export function CityStampForm({ city, curatedStamp }: CityStampFormProps) {
  const { t } = useTranslation(['curation', 'passport']);
  const {
    control,
    submission,
    design,
    artworkUri,
    changeDesign,
    pickArtwork,
    removeArtwork,
  } = useCityStampEditor(city, curatedStamp);
  const size = useKeyboardState(({ isVisible }) =>
    isVisible ? COMPACT_PREVIEW_SIZE : PREVIEW_SIZE,
  );

  const preview = (
    <View
      accessible
      role="img"
      aria-label={t('passport:stampLabel', { city: city.name })}
      style={styles.preview}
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
    </View>
  );

  return (
    <FormScreen title={city.name} submission={submission} preview={preview}>
      <Button
        variant="outlined"
        size="small"
        icon={ImageUp}
        label={t('stamps.upload')}
        onPress={pickArtwork}
      />
      {artworkUri ? (
        <Button
          variant="tonal"
          size="small"
          icon={StampIcon}
          label={t('stamps.removeArtwork')}
          onPress={removeArtwork}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="design.label"
            label={t('stamps.label')}
            autoCapitalize="words"
            characterLimit={MAX_STAMP_LABEL_LENGTH}
          />
          <StampDesignFields
            citySlug={city.slug}
            design={design}
            onChange={changeDesign}
          />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingBottom: SPACING.md },
});

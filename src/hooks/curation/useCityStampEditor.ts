import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { cityStampRequestSchema } from '../../../domain/curation/schemas';
import type { City } from '../../../domain/map/types';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import type {
  CityStampDesign,
  CuratedCityStamp,
} from '../../../domain/passport/types';
import { useServices } from '../../context/ServicesContext';
import type { PickedImage } from '../../services/imagePicker';
import { usePickPhoto } from '../device/usePickPhoto';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useLiveSchemaForm } from '../forms/useLiveSchemaForm';
import { useCuratorCall } from './useCuratorCall';

export function useCityStampEditor(
  city: City,
  curatedStamp: CuratedCityStamp | undefined,
) {
  const { media } = useServices();
  const sendStamp = useCuratorCall('saveCityStamp', ['cityStamps']);
  const [pickedImage, setPickedImage] = useState<
    PickedImage & { url?: string }
  >();
  const form = useLiveSchemaForm(cityStampRequestSchema, {
    citySlug: city.slug,
    design: curatedStamp?.design ?? getDefaultStampDesign(city.slug, city.name),
    artworkUrl: curatedStamp?.artworkUrl ?? null,
    hasPickedImage: false,
  });
  const [design, artworkUrl] = useWatch({
    control: form.control,
    name: ['design', 'artworkUrl'],
  });

  function changePickedImage(image: PickedImage | undefined): void {
    setPickedImage(image);
    form.setValue('artworkUrl', null, { shouldDirty: true });
    form.setValue('hasPickedImage', image !== undefined, { shouldDirty: true });
  }

  /** Keeps the URL, so that a retried save does not repeat the upload. */
  async function uploadImage(image: PickedImage): Promise<string> {
    const url = await media.upload(image);
    setPickedImage({ ...image, url });
    return url;
  }

  const pickImage = usePickPhoto(changePickedImage);
  const submission = useFormSubmission(form, async request =>
    sendStamp({
      ...request,
      artworkUrl: pickedImage
        ? (pickedImage.url ?? (await uploadImage(pickedImage)))
        : request.artworkUrl,
    }),
  );

  return {
    control: form.control,
    submission,
    design,
    artworkUri: artworkUrl ? media.resolveUri(artworkUrl) : pickedImage?.uri,
    changeDesign: (changes: Partial<CityStampDesign>) =>
      form.setValue('design', { ...design, ...changes }, { shouldDirty: true }),
    pickArtwork: () => pickImage('library'),
    removeArtwork: () => changePickedImage(undefined),
  };
}

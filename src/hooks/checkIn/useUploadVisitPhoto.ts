import { useRef } from 'react';
import { attachVisitPhoto } from '../../api/checkIn';
import { useServices } from '../../context/ServicesContext';
import type { PickedImage } from '../../services/imagePicker';
import { useServerCall } from '../data/useServerCall';

/** Returns a function that uploads a photo and attaches it. A retry does not repeat a finished upload. */
export function useUploadVisitPhoto(): (
  visitId: string,
  photo: PickedImage,
) => Promise<void> {
  const { media } = useServices();
  const attachPhoto = useServerCall(attachVisitPhoto, [
    'visits',
    'venueReviews',
  ]);
  const urlByPhotoRef = useRef(new WeakMap<PickedImage, string>());

  return async (visitId, photo) => {
    const photoUrl =
      urlByPhotoRef.current.get(photo) ?? (await media.upload(photo));
    urlByPhotoRef.current.set(photo, photoUrl);
    await attachPhoto({ visitId, photoUrl });
  };
}

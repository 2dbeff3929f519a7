import { useTranslation } from 'react-i18next';
import { isRatingPublic } from '../../../domain/checkIn/checkInRules';
import type { Visit } from '../../../domain/checkIn/types';
import { useUploadVisitPhoto } from '../../hooks/checkIn/useUploadVisitPhoto';
import { useAction } from '../../hooks/useAction';
import { PhotoPickerButton } from '../checkIn/PhotoPickerButton';

export function AddVisitPhotoButton({ visit }: { visit: Visit }) {
  const { t } = useTranslation('checkIn');
  const upload = useAction(useUploadVisitPhoto());

  return (
    <PhotoPickerButton
      label={t(isRatingPublic(visit) ? 'photo.addPublic' : 'photo.add')}
      isBusy={upload.isRunning}
      onPick={photo => upload.run(visit.id, photo)}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadVisitPhoto } from '../../hooks/checkIn/useUploadVisitPhoto';
import { useAction } from '../../hooks/useAction';
import type { PickedImage } from '../../services/imagePicker';
import { Banner } from '../ui/Banner';

interface PhotoUploadStatusProps {
  visitId: string;
  photo: PickedImage;
}

/** Uploads `photo` once it is mounted. The visit is already saved, so a failure loses nothing. */
export function PhotoUploadStatus({ visitId, photo }: PhotoUploadStatusProps) {
  const { t } = useTranslation(['checkIn', 'common']);
  const uploadPhoto = useUploadVisitPhoto();
  const [isUploaded, setIsUploaded] = useState(false);
  const { run: startUpload, errorMessage } = useAction(
    async () => {
      await uploadPhoto(visitId, photo);
      setIsUploaded(true);
    },
    { isErrorInline: true },
  );

  useEffect(() => {
    startUpload();
  }, [startUpload]);

  if (errorMessage) {
    return (
      <Banner
        tone="error"
        icon={CircleAlert}
        title={t('photo.failed')}
        message={errorMessage}
        action={{ label: t('common:retry'), onPress: startUpload }}
      />
    );
  }
  return isUploaded ? (
    <Banner tone="tertiary" icon={Check} message={t('photo.uploaded')} />
  ) : (
    <Banner icon={CloudUpload} message={t('photo.uploading')} />
  );
}

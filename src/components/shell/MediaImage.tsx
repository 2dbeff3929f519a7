import { Image, type ImageProps } from 'expo-image';
import { useServices } from '../../context/ServicesContext';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  /** A `MediaStore` URL. */
  url: string;
}

export function MediaImage({ url, ...imageProps }: MediaImageProps) {
  const { media } = useServices();
  return (
    <Image
      {...imageProps}
      recyclingKey={url}
      source={{ uri: media.resolveUri(url) }}
    />
  );
}

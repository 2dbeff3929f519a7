import { object, string } from 'yup';

export const MAX_MEDIA_BYTES = 500_000;
export const MAX_MEDIA_BASE64_LENGTH = Math.floor(MAX_MEDIA_BYTES / 3) * 4;

export const MAX_DAILY_UPLOAD_COUNT = 20;
export const MAX_STORED_MEDIA_COUNT = 2000;

/** `/9j/` is the base64 of the bytes that start every JPEG. */
const JPEG_BASE64_PATTERN = /^\/9j\/[A-Za-z0-9+/]*={0,2}$/;

export const mediaUploadSchema = object({
  base64: string()
    .max(MAX_MEDIA_BASE64_LENGTH)
    .matches(JPEG_BASE64_PATTERN)
    .required(),
});

/** Documents hold only `scheme://uuid`, so that no user can make others load a web address. */
export const MEDIA_URL_PATTERN = /^[a-z]{1,16}:\/\/([0-9a-f-]{36})$/;

/** Returns the uuid of a media `url`, or `undefined` when `url` has another shape. */
export function parseMediaId(url: string): string | undefined {
  return MEDIA_URL_PATTERN.exec(url)?.[1];
}

export function formatMediaUrl(mediaId: string): string {
  return `media://${mediaId}`;
}

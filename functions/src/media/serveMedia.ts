import { secondsInDay } from 'date-fns/constants';
import { onRequest } from 'firebase-functions/https';
import { formatMediaUrl, parseMediaId } from '../../../domain/media/media';
import { firestore } from '../shared/admin';

async function findJpeg(requestPath: string): Promise<Buffer | undefined> {
  const mediaId = parseMediaId(formatMediaUrl(requestPath.slice(1)));
  return mediaId && (await firestore.doc(`media/${mediaId}`).get()).get('jpeg');
}

/** Answers `GET /<uuid>` with the image in `media/{uuid}`. */
export const serveMedia = onRequest(async (request, response) => {
  const jpeg = await findJpeg(request.path);
  if (!jpeg) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Content-Type': 'image/jpeg',
      // The bytes are a user's, so a browser must not take them for another type.
      'X-Content-Type-Options': 'nosniff',
      // An image never changes, but a deleted one must leave caches.
      'Cache-Control': `public, max-age=${secondsInDay}, immutable`,
    })
    .send(jpeg);
});

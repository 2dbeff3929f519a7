export interface MediaFile {
  /** A JPEG of at most `MAX_MEDIA_BYTES`. */
  base64: string;
}

export interface MediaStore {
  /** Returns the `scheme://uuid` URL that documents hold. Rejects without a connection. */
  upload(file: MediaFile): Promise<string>;
  remove(url: string): Promise<void>;
  /** Returns a URI that an image component can load. */
  resolveUri(url: string): string;
}

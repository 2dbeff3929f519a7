export interface SharedText {
  message: string;
  url?: string;
}

export interface SharedImage {
  /** A PNG from `ViewCaptureService`. */
  uri: string;
  message?: string;
}

export interface SharedTextFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

/** Opens the system's share sheet. Each method also resolves when the user cancels. */
export interface ShareService {
  shareText(text: SharedText): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
  shareTextFile(file: SharedTextFile): Promise<void>;
}

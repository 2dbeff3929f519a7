import type { CrashReporter } from '../../src/services/crashReporter';
import type { HapticKind, HapticsService } from '../../src/services/haptics';
import type { PrintService } from '../../src/services/print';
import type {
  SharedImage,
  SharedText,
  SharedTextFile,
  ShareService,
} from '../../src/services/share';
import type { ViewCaptureService } from '../../src/services/viewCapture';

export function createFakeCrashReporter(): CrashReporter & {
  errors: unknown[];
} {
  const errors: unknown[] = [];
  return { errors, reportError: error => errors.push(error) };
}

export function createFakeHaptics(): HapticsService & {
  playedKinds: HapticKind[];
} {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playFeedback: kind => playedKinds.push(kind) };
}

interface FakeShare extends ShareService {
  texts: SharedText[];
  images: SharedImage[];
  files: SharedTextFile[];
}

export function createFakeShare(): FakeShare {
  const share: FakeShare = {
    texts: [],
    images: [],
    files: [],
    async shareText(text) {
      share.texts.push(text);
    },
    async shareImage(image) {
      share.images.push(image);
    },
    async shareTextFile(file) {
      share.files.push(file);
    },
  };
  return share;
}

export function createFakePrint(): PrintService & { documents: string[] } {
  const documents: string[] = [];
  return {
    documents,
    async printHtml(html) {
      documents.push(html);
    },
  };
}

export function createFakeViewCapture(): ViewCaptureService {
  return { captureView: async () => 'memory://captured-view.png' };
}

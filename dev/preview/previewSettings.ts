import type { Language } from '../../domain/shared/languages';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../src/services/permissions';
import type { WriteSummary } from '../../src/store/writeQueue/writeQueueSlice';
import { DEFAULT_DATABASE_ID } from '../emulators/emulatorSuites';
import {
  DEFAULT_POSITION,
  type FakePosition,
} from '../fakes/createFakeLocation';
import type { FakeServices } from '../fakes/createFakeServices';
import { PHONE_PAGE_PATH } from '../metroAddress';
import type { CallableReply } from './stubCallables';
import type { TestLoginId } from '../seed/testLogins';

/** With `stalled` and `failing` the phone is online, but requests hang or fail. */
export const CONNECTIONS = ['online', 'offline', 'stalled', 'failing'] as const;
export type Connection = (typeof CONNECTIONS)[number];

export interface PreviewSettings {
  login: TestLoginId | 'guest';
  isOnboarded: boolean;
  language: Language;
  /** The system text size; 2 is 200%. */
  fontScale: number;
  /** A deep link without its scheme, such as `venue/lantern-room`. */
  path: string;
  /** With `null`, no position is available. */
  position: FakePosition | null;
  connection: Connection;
  /** An omitted permission is granted. */
  permissions: Partial<Record<PermissionKind, PermissionStatus>>;
  databaseId: string;
  /** By function name. These callables never reach the server, so they change no data. */
  callableReplies: Record<string, CallableReply>;
  /** The entries of the login's "Not saved" list. */
  refusedWrites: WriteSummary[];
  /** With `false`, the app starts on its recovery screen. */
  isStorageReadable: boolean;
}

const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  login: 'guest',
  isOnboarded: true,
  language: 'en',
  fontScale: 1,
  path: '',
  position: DEFAULT_POSITION,
  connection: 'online',
  permissions: {},
  databaseId: DEFAULT_DATABASE_ID,
  callableReplies: {},
  refusedWrites: [],
  isStorageReadable: true,
};

/** Lets the controls and the screenshot runner script the phone page from outside. */
interface PreviewHandle {
  services: FakeServices;
  setLogin(login: PreviewSettings['login']): Promise<void>;
  setPermissions(permissions: PreviewSettings['permissions']): void;
  setPosition(position: PreviewSettings['position']): void;
  setConnection(connection: Connection): Promise<void>;
  addCallableReplies(replies: PreviewSettings['callableReplies']): void;
  /** Resolves to `false` when the page is still changing or loading after `timeoutMs`. */
  waitUntilIdle(timeoutMs: number): Promise<boolean>;
  findLayoutProblems(): string[];
}

declare global {
  interface Window {
    whenPreviewStarted: Promise<void>;
    preview: PreviewHandle;
  }
}

export function formatPhoneUrl(settings: Partial<PreviewSettings>): string {
  return `${PHONE_PAGE_PATH}?${new URLSearchParams({ settings: JSON.stringify(settings) })}`;
}

export function parsePhoneUrl(url: string): PreviewSettings {
  const settingsJson = new URL(url).searchParams.get('settings') ?? '{}';
  return { ...DEFAULT_PREVIEW_SETTINGS, ...JSON.parse(settingsJson) };
}

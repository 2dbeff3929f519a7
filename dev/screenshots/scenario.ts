import type { i18n } from 'i18next';
import type { Page } from 'playwright-core';
import type { Connection, PreviewSettings } from '../preview/previewSettings';
import type { CallableReply } from '../preview/stubCallables';
import type { SeedStep } from '../seed/seedContext';

/**
 * A string matches a whole visible text or accessibility label; a pattern matches a part. Each
 * action resolves once the screen is idle again.
 */
export interface ScenarioActions {
  page: Page;
  /** Takes `namespace:key`. Steps that name controls through it work in every language. */
  t: i18n['t'];
  pressText(text: string | RegExp): Promise<void>;
  fillField(label: string | RegExp, value: string): Promise<void>;
  scrollToText(text: string | RegExp): Promise<void>;
  /** Shows `code` to the open scanner. */
  emitCode(code: string): Promise<void>;
  setConnection(connection: Connection): Promise<void>;
  /** Adds an entry to the scenario's `callableReplies`. */
  stubCallable(name: string, reply: CallableReply): Promise<void>;
}

/** A file in `scenarios/` exports `scenarios: Scenario[]`. Each starts from empty storage. */
export interface Scenario extends Partial<PreviewSettings> {
  /** The stem of the image's file name, such as `journal-empty`. */
  name: string;
  /** The viewport height in points, to show a long screen whole. */
  height?: number;
  /** Replaces the shared database by a new one with the users and what these steps write. */
  seedSteps?: SeedStep[];
  steps?: (actions: ScenarioActions) => Promise<void>;
}

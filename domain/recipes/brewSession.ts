/** The player's state machine. Every time derives from the stored timestamps and the given `now`. */
import { millisecondsInSecond } from 'date-fns/constants';
import { isTimedStep } from './recipeAmounts';
import type { Recipe } from './types';

/** Within this time of a step's start, "back" selects the previous step; later it restarts the step. */
const PREVIOUS_STEP_THRESHOLD_MS = 3000;

export interface BrewSession {
  /** A scaled copy, so playback needs no read and ignores later edits. */
  recipe: Recipe;
  status: 'ready' | 'running' | 'paused' | 'finished';
  stepIndex: number;
  /** The start of the first timed step, shifted forward by each pause. */
  startedAt: number;
  /** The start of the current step, shifted forward by each pause. */
  stepStartedAt: number;
  /** The time at which the clock stopped; null while `status` is `running`. */
  stoppedAt: number | null;
}

interface StepEnd {
  stepIndex: number;
  endsAt: number;
}

export function createSession(recipe: Recipe, now: number): BrewSession {
  return {
    recipe,
    status: 'ready',
    stepIndex: 0,
    startedAt: now,
    stepStartedAt: now,
    stoppedAt: now,
  };
}

/** Returns the brew time, which excludes pauses and untimed preparation steps. */
export function getBrewElapsedMs(session: BrewSession, now: number): number {
  return Math.max(0, (session.stoppedAt ?? now) - session.startedAt);
}

function getStepElapsedMs(session: BrewSession, now: number): number {
  return Math.max(0, (session.stoppedAt ?? now) - session.stepStartedAt);
}

/** Returns 0 for an untimed step. */
export function getStepDurationMs({ recipe, stepIndex }: BrewSession): number {
  return (recipe.steps[stepIndex]?.seconds ?? 0) * millisecondsInSecond;
}

export function getStepRemainingMs(session: BrewSession, now: number): number {
  return Math.max(
    0,
    getStepDurationMs(session) - getStepElapsedMs(session, now),
  );
}

/** Lists the ends of the current and following steps, up to the next untimed step. */
export function listStepEnds(session: BrewSession): StepEnd[] {
  if (session.status !== 'running') {
    return [];
  }
  const stepEnds: StepEnd[] = [];
  let endsAt = session.stepStartedAt;
  for (const step of session.recipe.steps.slice(session.stepIndex)) {
    if (!isTimedStep(step)) {
      break;
    }
    endsAt += step.seconds * millisecondsInSecond;
    stepEnds.push({ stepIndex: session.stepIndex + stepEnds.length, endsAt });
  }
  return stepEnds;
}

/** Starts the step at `stepIndex`, or finishes after the last step. A stopped clock stays stopped. */
function enterStep(
  session: BrewSession,
  stepIndex: number,
  now: number,
): BrewSession {
  const { steps } = session.recipe;
  const enteredAt = session.stoppedAt ?? now;
  if (stepIndex >= steps.length) {
    return { ...session, status: 'finished', stoppedAt: enteredAt };
  }
  const isBrewStart = stepIndex <= Math.max(0, steps.findIndex(isTimedStep));
  return {
    ...session,
    stepIndex,
    stepStartedAt: enteredAt,
    startedAt: isBrewStart ? enteredAt : session.startedAt,
  };
}

/** Moves past every step that ended by `now`. Returns `session` itself when none did. */
export function advanceSession(session: BrewSession, now: number): BrewSession {
  const lastEnd = listStepEnds(session)
    .filter(stepEnd => stepEnd.endsAt <= now)
    .pop();
  if (!lastEnd) {
    return session;
  }
  return enterStep(
    { ...session, stepIndex: lastEnd.stepIndex },
    lastEnd.stepIndex + 1,
    lastEnd.endsAt,
  );
}

function pauseSession(session: BrewSession, now: number): BrewSession {
  return session.status === 'running'
    ? { ...session, status: 'paused', stoppedAt: now }
    : session;
}

function resumeSession(session: BrewSession, now: number): BrewSession {
  const pauseDurationMs = now - (session.stoppedAt ?? now);
  return {
    ...session,
    status: 'running',
    startedAt: session.startedAt + pauseDurationMs,
    stepStartedAt: session.stepStartedAt + pauseDurationMs,
    stoppedAt: null,
  };
}

function skipStep(session: BrewSession, now: number): BrewSession {
  return enterStep(session, session.stepIndex + 1, now);
}

function completeStep(session: BrewSession, now: number): BrewSession {
  return skipStep(resumeSession(session, now), now);
}

function rewindStep(session: BrewSession, now: number): BrewSession {
  const shouldRestart =
    getStepDurationMs(session) > 0 &&
    getStepElapsedMs(session, now) > PREVIOUS_STEP_THRESHOLD_MS;
  return enterStep(
    session,
    shouldRestart ? session.stepIndex : Math.max(0, session.stepIndex - 1),
    now,
  );
}

const TRANSITIONS = {
  pause: pauseSession,
  resume: resumeSession,
  skip: skipStep,
  complete: completeStep,
  back: rewindStep,
};

export type PlayerCommand = keyof typeof TRANSITIONS;

/** Applies `command` to the step that is current at `now`. A finished session is final. */
export function applyPlayerCommand(
  session: BrewSession,
  command: PlayerCommand,
  now: number,
): BrewSession {
  const currentSession = advanceSession(session, now);
  return currentSession.status === 'finished'
    ? currentSession
    : TRANSITIONS[command](currentSession, now);
}

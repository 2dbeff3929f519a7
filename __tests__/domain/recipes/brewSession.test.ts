import {
  advanceSession,
  applyPlayerCommand,
  createSession,
  getBrewElapsedMs,
  getStepRemainingMs,
  listStepEnds,
  type PlayerCommand,
} from '../../../domain/recipes/brewSession';
import { buildRecipe, buildSteps } from '../../support/buildRecipe';

/** Starts a session at time 0, then applies each command at its time in milliseconds. */
function playSession(
  durationsS: number[],
  commands: [PlayerCommand, number][] = [],
) {
  const readySession = createSession(
    buildRecipe({ steps: buildSteps(durationsS) }),
    0,
  );
  return commands.reduce(
    (session, [command, now]) => applyPlayerCommand(session, command, now),
    applyPlayerCommand(readySession, 'resume', 0),
  );
}

it('does not count the time before the start', () => {
  const readySession = createSession(
    buildRecipe({ steps: buildSteps([30]) }),
    0,
  );

  const session = applyPlayerCommand(readySession, 'resume', 90000);

  expect(getStepRemainingMs(session, 100000)).toBe(20000);
});

it('is at step 3 with 45 s left after 75 s of steps of 30, 30 and 60 s', () => {
  const session = advanceSession(playSession([30, 30, 60]), 75000);

  expect(session.stepIndex).toBe(2);
  expect(getStepRemainingMs(session, 75000)).toBe(45000);
});

it('does not advance while paused', () => {
  const session = advanceSession(
    playSession([30, 30], [['pause', 10000]]),
    500000,
  );

  expect(getStepRemainingMs(session, 500000)).toBe(20000);
});

it('excludes a pause from the brew time', () => {
  const session = playSession(
    [30, 30],
    [
      ['pause', 10000],
      ['resume', 70000],
    ],
  );

  expect(getBrewElapsedMs(session, 75000)).toBe(15000);
});

it('waits at an untimed step', () => {
  const session = advanceSession(playSession([30, 0, 30]), 500000);

  expect(session).toMatchObject({ status: 'running', stepIndex: 1 });
});

it('finishes at the end of the last step, however late it is observed', () => {
  const session = advanceSession(playSession([30, 30]), 500000);

  expect(session.status).toBe('finished');
  expect(getBrewElapsedMs(session, 500000)).toBe(60000);
});

it('reports the actual time when steps are skipped', () => {
  const session = playSession(
    [30, 30],
    [
      ['skip', 10000],
      ['skip', 25000],
    ],
  );

  expect(getBrewElapsedMs(session, 500000)).toBe(25000);
});

it('counts an untimed step only after the first timed step', () => {
  const session = playSession(
    [0, 30, 0],
    [
      ['complete', 100000],
      ['complete', 150000],
    ],
  );

  expect(getBrewElapsedMs(session, 500000)).toBe(50000);
});

it('stays paused when a step is skipped', () => {
  const session = playSession(
    [30, 40],
    [
      ['pause', 10000],
      ['skip', 20000],
    ],
  );

  expect(getStepRemainingMs(session, 500000)).toBe(40000);
});

it.each([
  ['selects the previous step early in a step', 32000, 0],
  ['restarts the step later in a step', 40000, 1],
  ['stays on the first step', 1000, 0],
])('back %s', (_title, now, expectedStepIndex) => {
  const session = playSession([30, 30], [['back', now]]);

  expect(session).toMatchObject({
    stepIndex: expectedStepIndex,
    stepStartedAt: now,
  });
});

it('never shows more than the step duration after the clock is set back', () => {
  expect(getStepRemainingMs(playSession([30]), -60000)).toBe(30000);
});

it('lists step ends up to the next untimed step', () => {
  expect(listStepEnds(playSession([30, 30, 0, 60]))).toEqual([
    { stepIndex: 0, endsAt: 30000 },
    { stepIndex: 1, endsAt: 60000 },
  ]);
});

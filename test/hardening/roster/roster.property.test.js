import { DomainError } from '@rotaline/domain';
import fc from 'fast-check';
import { GrpcStatus } from 'firebase-admin/firestore';

import { DAY_TIMES, EARLY_TIMES, LATE_TIMES, NIGHT_TIMES } from '../../support/factories.js';
import { COMMANDS } from './commands.js';
import { expectChangesAudited, expectConsistentRoster } from './invariants.js';
import {
  createRosterPlant,
  DATES,
  DEPARTMENT_IDS,
  loadRosterState,
  SKILL_TAG,
  WORKER_IDS,
} from './rosterState.js';

// Shrinking would replay hundreds of sequences against the emulator.
const OPTIONS = { seed: 1, numRuns: 5, endOnFailure: true, unbiased: true };
const STEP_COUNT = 40;

// A command that is not listed has the weight 2.
const COMMAND_WEIGHTS = {
  createShift: 3,
  assignMember: 10,
  editShift: 4,
  moveMember: 4,
  requestCover: 4,
  decideRequest: 8,
  recordAbsence: 1,
  removeMember: 1,
  createClosure: 1,
};

const shiftFieldsArbitrary = fc
  .record({
    times: fc.constantFrom(EARLY_TIMES, DAY_TIMES, LATE_TIMES, NIGHT_TIMES),
    status: fc.constantFrom('draft', 'published'),
    requiredCount: fc.integer({ min: 1, max: 3 }),
    requiredSkills: fc.constantFrom([], [], [SKILL_TAG]),
  })
  .map(({ times, ...fields }) => ({ ...times, ...fields }));

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? 2,
    })),
  ),
  index: fc.nat(),
  otherIndex: fc.nat(),
  date: fc.constantFrom(...DATES),
  departmentId: fc.constantFrom(...DEPARTMENT_IDS),
  memberIds: fc.shuffledSubarray(WORKER_IDS, { minLength: 1 }),
  shiftFields: shiftFieldsArbitrary,
  decision: fc.constantFrom('approve', 'approve', 'approve', 'decline'),
  shouldOverride: fc.constantFrom(true, true, false),
});

/** A step is a list of commands that run concurrently. */
const stepArbitrary = fc.oneof(
  { arbitrary: fc.tuple(commandArbitrary), weight: 7 },
  { arbitrary: fc.tuple(commandArbitrary, commandArbitrary, commandArbitrary), weight: 1 },
);

function isRefusal(error) {
  return error instanceof DomainError || error.code === GrpcStatus.ABORTED;
}

async function runStep(state, commands, stepIndex) {
  const results = await Promise.allSettled(
    commands.map((command, commandIndex) =>
      COMMANDS[command.name](state, { ...command, id: `step-${stepIndex}-${commandIndex}` }),
    ),
  );
  const failure = results.find(({ reason }) => reason && !isRefusal(reason));
  if (failure) throw failure.reason;
}

/** Asserts the invariants after each step, and returns the audit entries of the whole sequence. */
async function runSequence(steps) {
  const plant = await createRosterPlant();
  let state = await loadRosterState(plant);
  for (const [stepIndex, commands] of steps.entries()) {
    const previousState = state;
    await runStep(previousState, commands, stepIndex);
    state = await loadRosterState(plant);
    expectConsistentRoster(state);
    expectChangesAudited(previousState, state);
  }
  return state.auditEntries;
}

it('keeps the roster consistent and audited through random command sequences', async () => {
  const auditEntries = [];

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
      async (steps) => {
        auditEntries.push(...(await runSequence(steps)));
      },
    ),
    OPTIONS,
  );

  // Refused commands alone would also satisfy the invariants.
  const violations = auditEntries.flatMap((entry) => entry.overriddenViolations);
  expect(violations.map(({ ruleName }) => ruleName)).toEqual(
    expect.arrayContaining(['overlap', 'minRestHours', 'maxHoursWeek', 'maxConsecutiveDays']),
  );
});

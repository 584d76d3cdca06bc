import fc from 'fast-check';
import {commands} from './commands';

const REPEATABLE_TAP_PATTERN = /^(tap|share$|retry|saveRecovered|discard)/;

export const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(commands).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choice: fc.noBias(fc.nat(9999)),
  isRepeated: fc.boolean(),
  /** The service steps that run before the next command. */
  stepCount: fc.oneof(fc.nat(6), fc.nat(45), fc.constant(Infinity)),
});

export async function runCommand(simulation, command) {
  const {name, choice, isRepeated, stepCount} = command;
  const [, execute] = commands[name];
  await execute(simulation, choice);
  if (isRepeated && REPEATABLE_TAP_PATTERN.test(name)) {
    await simulation.scheduler.runSteps(choice % 3, choice);
    await execute(simulation, choice);
  }
  await simulation.scheduler.runSteps(stepCount, choice);
  if (!simulation.scheduler.hasSteps()) {
    const {recordingState} = await simulation.recorder.getRecorderState();
    simulation.oracle.checkRecording(
      simulation.store.getState(),
      recordingState,
    );
  }
}

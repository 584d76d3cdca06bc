import {setImmediate} from 'node:timers';

const MAX_STEP_COUNT = 5000;

export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/**
 * Holds the service calls of one process. The effect of a call and the delivery of its
 * result are separate steps, so a kill or another call can come before or after either.
 */
export function createScheduler(afterStep) {
  const steps = [];

  /** Steps of the same `queueName` run in order. */
  function addStep(run, queueName = null) {
    steps.push({run, queueName});
  }

  function runStep(choice) {
    const {queueName} = steps[choice % steps.length];
    const index =
      queueName === null
        ? choice % steps.length
        : steps.findIndex(step => step.queueName === queueName);
    steps.splice(index, 1)[0].run();
  }

  return {
    addStep,
    hasSteps: () => steps.length > 0,
    scheduleCall: (effect, queueName = null) =>
      new Promise(resolve => {
        addStep(() => {
          const result = (async () => effect())();
          result.catch(() => {});
          addStep(() => resolve(result), queueName && `${queueName}Results`);
        }, queueName);
      }),
    /** Runs up to `stepCount` steps, in an order that `orderSeed` determines. */
    async runSteps(stepCount = Infinity, orderSeed = 0) {
      let choice = orderSeed;
      await flushPromises();
      for (let index = 0; index < stepCount && steps.length > 0; index++) {
        if (index === MAX_STEP_COUNT) {
          throw new Error(`the store is still busy after ${index} steps`);
        }
        choice = (choice * 48271) % 2147483647;
        runStep(choice);
        await flushPromises();
        afterStep();
      }
    },
  };
}

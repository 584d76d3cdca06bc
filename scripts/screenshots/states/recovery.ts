import {pressControl, type ScreenState} from '../screenState';
import {
  addEarlierTakes,
  crashDuringTake,
  interruptTake,
  suspendSaves,
} from '../takeSteps';

const INTERRUPTION_REASONS = [
  'call',
  'background',
  'cameraLost',
  'thermal',
  'lowStorage',
  'writerError',
] as const;

export const states: ScreenState[] = [
  {name: 'crash', steps: page => crashDuringTake(page)},
  {name: 'one-clip', steps: page => crashDuringTake(page, ['landscape'])},
  {
    name: 'unreadable',
    steps: page => crashDuringTake(page, ['portrait', 'landscape']),
  },
  {
    name: 'several-takes',
    async steps(page) {
      await interruptTake(page, 'call');
      await addEarlierTakes(page, [{}, {}]);
    },
  },
  {
    name: 'saving',
    async steps(page) {
      await interruptTake(page, 'call');
      await suspendSaves(page);
      await pressControl(page, 'Save recovered clip');
    },
  },
  {
    name: 'discard-confirmation',
    async steps(page) {
      await interruptTake(page, 'call');
      await pressControl(page, 'Discard');
    },
  },
  ...INTERRUPTION_REASONS.map((reason): ScreenState => ({
    name: `cause-${reason}`,
    steps: page => interruptTake(page, reason),
  })),
];

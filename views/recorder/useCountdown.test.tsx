import {screen} from '@testing-library/react-native';
import {importLut} from '../../store/lut/importLut';
import {advanceTime, pressControl, runAction} from '../../test/launchApp';
import {launchRecorder} from '../../test/recorderScreen';

/** One second per step, because each countdown timer is set by a render. */
async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    await advanceTime(1000);
  }
}

function openDocumentPicker({documentPicker, store}) {
  documentPicker.pickDocument.mockReturnValue(new Promise(() => {}));
  return runAction(() => store.dispatch(importLut()));
}

async function startCountdown() {
  const app = await launchRecorder({settings: {countdownSec: 3}});
  await pressControl('Record');
  return app;
}

test('the countdown starts the take when it ends', async () => {
  const {recorder} = await startCountdown();
  await advanceSeconds(2);
  expect(recorder.recordingConfig).toBeNull();
  await advanceSeconds(1);
  expect(screen.getByRole('button', {name: 'Stop'})).toBeVisible();
});

test.each([
  ['its button', () => pressControl('Cancel countdown')],
  ['Back', ({appLifecycle}) => runAction(appLifecycle.emitBack)],
  ['the document picker', openDocumentPicker],
  ['opening Settings', () => pressControl('Settings')],
  [
    'leaving the app',
    ({appLifecycle}) => runAction(() => appLifecycle.emitForeground(false)),
  ],
])('the countdown is cancelled by %s', async (_cause, cancelCountdown) => {
  const app = await startCountdown();
  await cancelCountdown(app);
  await advanceSeconds(4);
  expect(app.recorder.recordingConfig).toBeNull();
});

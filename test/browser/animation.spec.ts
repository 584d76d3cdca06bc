import {expect} from '@playwright/test';
import {openApp, pressControl} from './appActions';
import {test} from './fixtures';

// A file that misses the worklets transform animates nothing, and Jest cannot see that.
test('the record button shrinks to a square through an animated transform', async ({
  page,
}) => {
  await openApp(page, 'clock=manual');

  await pressControl(page, 'Record');

  const stopButton = page.getByRole('button', {name: 'Stop', exact: true});
  await expect(stopButton.locator('div').last()).toHaveCSS(
    'transform',
    'matrix(0.5, 0, 0, 0.5, 0, 0)',
  );
});

import {suspendCalls} from '../../test/fakes/serviceFaults';
import {launchStore, settleStore} from '../../test/launchStore';
import {screenClosed} from '../navigation';
import {purchasePro} from './billingRequests';
import {openPaywall, requestOption} from './openPaywall';

test('the Paywall does not open during a take', async () => {
  const app = await launchStore();
  await app.startTake();
  await app.run(openPaywall(null));
  expect(app.getScreenNames()).toEqual([]);
});

test('a later purchase does not apply the option of a Paywall that closed while opening', async () => {
  const app = await launchStore();
  const applyOption = jest.fn();
  const finishOpening = suspendCalls(app.navigator, 'openScreen');
  await app.run(requestOption({kind: 'log'}, applyOption));
  await app.run(screenClosed('Paywall'));
  finishOpening();
  await settleStore();

  await app.run(openPaywall(null));
  await app.run(purchasePro());
  await app.run(screenClosed('Paywall'));

  expect(applyOption).not.toHaveBeenCalled();
});

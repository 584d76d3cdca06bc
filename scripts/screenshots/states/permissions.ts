import type {Page} from '@playwright/test';
import type {ScreenState} from '../screenState';

async function answerNextPrompt(
  page: Page,
  answer: 'granted' | 'denied',
): Promise<void> {
  await page.evaluate(value => {
    window.preview.permissions.promptAnswer = value;
  }, answer);
  await page.getByRole('button', {name: 'Grant'}).first().click();
  await page.getByText(answer === 'granted' ? 'Allowed' : 'Denied').waitFor();
}

export const states: ScreenState[] = [
  {name: 'not-asked', query: 'permissions=prompt'},
  {
    name: 'partly-granted',
    query: 'permissions=prompt',
    async steps(page) {
      await answerNextPrompt(page, 'denied');
      await answerNextPrompt(page, 'granted');
    },
  },
  {name: 'denied', query: 'permissions=denied'},
  {name: 'restricted', query: 'permissions=restricted'},
  {name: 'photos-denied', query: 'photoPermission=denied'},
];

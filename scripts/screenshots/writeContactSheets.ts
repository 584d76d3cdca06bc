import type {Browser} from '@playwright/test';
import {readFileSync} from 'node:fs';
import type {Capture} from './captureState';

const COLUMN_COUNT = 5;
const STATES_PER_SHEET = 10;

/** Writes `<pathPrefix>-1.png` and so on, and resolves with the paths. */
export async function writeContactSheets(
  browser: Browser,
  captures: Capture[],
  pathPrefix: string,
): Promise<string[]> {
  const figures = captures.map(
    ({state, size, outputPath}) => `
      <figure style="margin: 0; width: ${size.width}px">
        <figcaption style="padding-bottom: 6px">${state.name}</figcaption>
        <img width="${size.width}" src="data:image/png;base64,${readFileSync(outputPath, 'base64')}">
      </figure>`,
  );
  const page = await browser.newPage();
  const paths: string[] = [];
  for (let index = 0; index < figures.length; index += STATES_PER_SHEET) {
    const sheetFigures = figures.slice(index, index + STATES_PER_SHEET);
    const columnCount = Math.min(sheetFigures.length, COLUMN_COUNT);
    await page.setContent(`
      <body style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 10px; margin: 0; padding: 10px; background: #55555c; color: white; font: 15px sans-serif">
        ${sheetFigures.join('')}
      </body>`);
    const path = `${pathPrefix}-${paths.length + 1}.png`;
    await page.locator('body').screenshot({path});
    paths.push(path);
  }
  await page.close();
  return paths;
}

import {test as base, expect} from '@playwright/test';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {createCounterVideo} from './counterVideo';

/** Feeds the counter video through Chromium's fake camera, and fails a test on any console error. */
export const test = base.extend({
  launchOptions: async ({launchOptions}, provide, {project}) => {
    const videoPath = join(project.outputDir, 'counter.y4m');
    mkdirSync(project.outputDir, {recursive: true});
    writeFileSync(videoPath, createCounterVideo());
    await provide({
      ...launchOptions,
      args: [
        ...launchOptions.args,
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
  },
  page: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

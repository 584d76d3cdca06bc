import {chromium} from '@playwright/test';
import {readdirSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {createServer} from 'vite';
import {findChromium, SOFTWARE_GL_ARGS} from '../chromium';
import {captureState, type Capture} from './captureState';
import type {ScreenState} from './screenState';
import {writeContactSheets} from './writeContactSheets';

// Usage: npm run screenshots -- [view[/pattern]...] [--sizes 320x568,390x844] [--font-scale 1.3] [--url URL]
const {values: options, positionals: filters} = parseArgs({
  allowPositionals: true,
  options: {
    sizes: {type: 'string', default: '320x568,390x844'},
    'font-scale': {type: 'string', default: '1'},
    url: {type: 'string'},
  },
});

const OUTPUT_DIRECTORY = 'out/screenshots';
const statesDirectory = new URL('states/', import.meta.url);

async function loadStates(view: string): Promise<ScreenState[]> {
  const patterns = (filters.length > 0 ? filters : [view])
    .map(filter => filter.split('/'))
    .filter(([filterView]) => filterView === view)
    .map(([, pattern = '']) => new RegExp(pattern));
  if (patterns.length === 0) {
    return [];
  }
  const {states}: {states: ScreenState[]} = await import(
    new URL(`${view}.ts`, statesDirectory).href
  );
  return states.filter(({name}) => patterns.some(item => item.test(name)));
}

async function captureView(
  view: string,
  states: ScreenState[],
  sizeName: string,
): Promise<void> {
  const [width, height] = sizeName.split('x').map(Number) as [number, number];
  const fontScale = options['font-scale'];
  const variant = fontScale === '1' ? sizeName : `${sizeName}-text${fontScale}`;
  const captures: Capture[] = states.map(state => ({
    state,
    size: {width, height},
    fontScale,
    baseUrl,
    outputPath: `${OUTPUT_DIRECTORY}/${view}/${state.name}-${variant}.png`,
  }));
  for (const capture of captures) {
    for (const error of await captureState(browser, capture)) {
      console.error(`${capture.outputPath}: ${error}`);
      process.exitCode = 1;
    }
  }
  const pathPrefix = `${OUTPUT_DIRECTORY}/${view}-${variant}`;
  const sheetPaths = await writeContactSheets(browser, captures, pathPrefix);
  sheetPaths.forEach(path => console.log(path));
}

const server = options.url
  ? null
  : await createServer({
      configFile: 'dev/preview/vite.config.mts',
      // Another config would invalidate the cache of a running `npm run dev`.
      cacheDir: resolve('node_modules/.vite-screenshots'),
      server: {hmr: false, port: 5183},
    }).then(created => created.listen());
const baseUrl = options.url ?? server!.resolvedUrls!.local[0]!;
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: SOFTWARE_GL_ARGS,
});

let stateCount = 0;
for (const fileName of readdirSync(statesDirectory)) {
  const view = basename(fileName, '.ts');
  const states = await loadStates(view);
  stateCount += states.length;
  for (const sizeName of options.sizes.split(',')) {
    await captureView(view, states, sizeName);
  }
}
await browser.close();
await server?.close();
if (stateCount === 0) {
  throw new Error(`no state matches the filters ${filters.join(', ')}`);
}

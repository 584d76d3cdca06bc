import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const workletLibraryPattern =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;

/** Applies the Babel plugin that Metro applies, without which no animation runs. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const filename = id.replace(/\?.*/, '');
    const isAppSource =
      /\.tsx?$/.test(filename) && !filename.includes('/node_modules/');
    const hasWorklets =
      (isAppSource || workletLibraryPattern.test(filename)) &&
      /worklet|reanimated|gesture-handler/.test(code);
    if (!hasWorklets) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: isAppSource ? ['jsx', 'typescript'] : ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? {code: result.code, map: result.map} : null;
  },
};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, plugins: [workletsPlugin]},
  },
}));

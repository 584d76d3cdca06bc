import {readdirSync} from 'node:fs';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const filePatches = readdirSync(resolveProjectPath('patches'))
  .flatMap(name =>
    readProjectFile(`patches/${name}`)
      .split(/^\+\+\+ b\//m)
      .slice(1),
  )
  .map(text => ({
    path: text.slice(0, text.indexOf('\n')),
    addedLines: text.match(/(?<=^\+).+$/gm),
  }));

// An install with --ignore-scripts skips the patches, and only a phone would show it.
test.each(filePatches)('$path is patched', ({path, addedLines}) => {
  const source = readProjectFile(path);
  expect(addedLines.filter(line => !source.includes(line))).toEqual([]);
});

// Builds the release bundle of each platform as its native project does, and checks its content and size.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {dirname, join, relative, resolve} from 'node:path';

const MAX_BYTECODE_BYTES = 4_800_000;
const STAND_IN_PATTERN = /^(dev|test)\//;

const projectDirectory = resolve(__dirname, '..');
const outputDirectory = join(projectDirectory, 'out/bundles');
const hermescPath = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

type Bundle = {sourcePaths: string[]; bytecodeBytes: number};

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string): Bundle {
  const scriptPath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(outputDirectory, platform)}`,
  ]);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    // Moves the debug information out of the bytecode. Gradle passes it by default, and Xcode when SOURCEMAP_FILE is set.
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    sourcePaths: sources.map(path => relative(projectDirectory, path)),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

function findProblems({sourcePaths, bytecodeBytes}: Bundle): string[] {
  const problems = sourcePaths
    .filter(path => STAND_IN_PATTERN.test(path))
    .map(path => `the bundle contains ${path}`);
  if (!sourcePaths.includes('index.js')) {
    problems.push('the source map does not list index.js');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecodeBytes ${bytecodeBytes} exceeds ${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}

mkdirSync(outputDirectory, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${bundle.bytecodeBytes} bytes of bytecode from ${bundle.sourcePaths.length} modules`,
  );
  for (const problem of findProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

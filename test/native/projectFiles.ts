import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const resolveProjectPath = (path: string) =>
  join(__dirname, '../..', path);

export const readProjectFile = (path: string) =>
  readFileSync(resolveProjectPath(path), 'utf8');

export const ICON_FONT_DIRECTORY =
  'node_modules/@ant-design/icons-react-native/fonts';

export const ICON_FONT_NAMES = readdirSync(
  resolveProjectPath(ICON_FONT_DIRECTORY),
);

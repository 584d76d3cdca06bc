import {defineMessages} from 'react-intl';
import type {LutInput} from '../../domain/lut/importedLut';
import type {MessageMap} from '../../helpers/locale';
import type {ImportFailureCode} from '../../store/lut/slice';

export const messages = defineMessages({
  title: {id: 'lutImport.title', defaultMessage: 'Import LUT'},
  question: {
    id: 'lutImport.question',
    defaultMessage: 'What was this LUT made for?',
  },
  import: {id: 'lutImport.import', defaultMessage: 'Import'},
  importing: {id: 'lutImport.importing', defaultMessage: 'Importing'},
  failedTitle: {
    id: 'lutImport.failedTitle',
    defaultMessage: 'LUT not imported',
  },
  exportAdvice: {
    id: 'lutImport.exportAdvice',
    defaultMessage:
      'Your LUTs have not changed. Export or download the file again, or choose another.',
  },
  unchanged: {
    id: 'lutImport.unchanged',
    defaultMessage: 'Your LUTs have not changed.',
  },
  chooseAnother: {
    id: 'lutImport.chooseAnother',
    defaultMessage: 'Choose another file',
  },
  removeTitle: {
    id: 'lutImport.removeTitle',
    defaultMessage: 'Remove this LUT?',
  },
  removeDetail: {
    id: 'lutImport.removeDetail',
    defaultMessage:
      'Your clips and the original file stay as they are. You can import it again.',
  },
  remove: {id: 'lutImport.remove', defaultMessage: 'Remove'},
});

export const templates = defineMessages<{
  failedLine: {lineNumber: number};
}>({
  failedLine: {
    id: 'lutImport.failedLine',
    defaultMessage: 'Problem on line {lineNumber}',
  },
});

export const inputTitleMessages: MessageMap<LutInput> = defineMessages({
  log: {id: 'lutImport.input.log', defaultMessage: 'Log'},
  video: {id: 'lutImport.input.video', defaultMessage: 'Normal video'},
});

export const inputDetailMessages: MessageMap<LutInput> = defineMessages({
  log: {
    id: 'lutImport.inputDetail.log',
    defaultMessage: 'Turns flat Apple Log footage into a finished picture',
  },
  video: {
    id: 'lutImport.inputDetail.video',
    defaultMessage: 'Adds a look to ordinary Rec.\u00A0709 footage',
  },
});

export const failureMessages: MessageMap<ImportFailureCode> = defineMessages({
  'cube/empty': {
    id: 'lutImport.failure.empty',
    defaultMessage: 'The file is empty.',
  },
  'cube/fileTooLarge': {
    id: 'lutImport.failure.fileTooLarge',
    defaultMessage: 'The file is larger than {maxFileSize}.',
  },
  'cube/sizeTooLarge': {
    id: 'lutImport.failure.sizeTooLarge',
    defaultMessage:
      'The LUT is too large. The limit is {max3dSize} points for a 3D LUT and {max1dSize, number} for a 1D LUT.',
  },
  'cube/invalidSize': {
    id: 'lutImport.failure.invalidSize',
    defaultMessage: 'The LUT size must be a whole number, 2 or more.',
  },
  'cube/missingSize': {
    id: 'lutImport.failure.missingSize',
    defaultMessage: 'The LUT size is missing. This may not be a .cube file.',
  },
  'cube/invalidRange': {
    id: 'lutImport.failure.invalidRange',
    defaultMessage: 'The input range must start lower than it ends.',
  },
  'cube/conflictingKeyword': {
    id: 'lutImport.failure.conflictingKeyword',
    defaultMessage: 'This line contradicts an earlier one.',
  },
  'cube/invalidNumber': {
    id: 'lutImport.failure.invalidNumber',
    defaultMessage: 'A value is not a number such as 0.25.',
  },
  'cube/wrongValueCount': {
    id: 'lutImport.failure.wrongValueCount',
    defaultMessage: 'This line has too many or too few numbers.',
  },
  'cube/tooManyRows': {
    id: 'lutImport.failure.tooManyRows',
    defaultMessage: 'There are more colours than the LUT size allows.',
  },
  'cube/tooFewRows': {
    id: 'lutImport.failure.tooFewRows',
    defaultMessage: 'The file ends before the LUT is complete.',
  },
  'lut/readFailed': {
    id: 'lutImport.failure.readFailed',
    defaultMessage:
      'The file could not be read. Check that it is a .cube file and is stored on this phone.',
  },
  'lut/writeFailed': {
    id: 'lutImport.failure.writeFailed',
    defaultMessage:
      'The LUT could not be saved. Free some space and try again.',
  },
});

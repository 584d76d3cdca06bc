import {defineMessages} from 'react-intl';
import type {GradingControl} from '../../domain/lut/grading';
import type {LutInput} from '../../domain/lut/importedLut';
import type {PresetId} from '../../domain/lut/presets';
import type {MessageMap} from '../../helpers/locale';

export const messages = defineMessages({
  luts: {id: 'lut.luts', defaultMessage: 'LUTs'},
  none: {id: 'lut.none', defaultMessage: 'None'},
  import: {id: 'lut.import', defaultMessage: 'Import'},
  importHint: {id: 'lut.importHint', defaultMessage: 'Adds a .cube file'},
  intensity: {id: 'lut.intensity', defaultMessage: 'Intensity'},
  adjust: {id: 'lut.adjust', defaultMessage: 'Adjust colour'},
  reset: {id: 'lut.reset', defaultMessage: 'Reset'},
  noneNotice: {
    id: 'lut.noneNotice',
    defaultMessage: 'Choose a LUT to adjust the look.',
  },
  lockedNotice: {
    id: 'lut.lockedNotice',
    defaultMessage: 'Baking this look into the take.',
  },
  bake: {id: 'lut.bake', defaultMessage: 'Bake LUT'},
  bakeOff: {
    id: 'lut.bakeOff',
    defaultMessage: 'The LUT is for the preview only. Clips stay in log.',
  },
  bakeOn: {
    id: 'lut.bakeOn',
    defaultMessage: 'Clips are saved with this look, not in log.',
  },
  bakeWithoutLook: {
    id: 'lut.bakeWithoutLook',
    defaultMessage: 'There is no look to bake, so clips stay in log.',
  },
});

export const templates = defineMessages<{
  remove: {name: string};
}>({
  remove: {
    id: 'lut.remove',
    defaultMessage: 'Remove {name}',
  },
});

export const presetMessages: MessageMap<PresetId> = defineMessages({
  natural: {id: 'lut.preset.natural', defaultMessage: 'Natural'},
  warm: {id: 'lut.preset.warm', defaultMessage: 'Warm'},
  mono: {id: 'lut.preset.mono', defaultMessage: 'Mono'},
});

export const gradingMessages: MessageMap<GradingControl> = defineMessages({
  contrast: {id: 'lut.grading.contrast', defaultMessage: 'Contrast'},
  saturation: {id: 'lut.grading.saturation', defaultMessage: 'Saturation'},
  temperature: {id: 'lut.grading.temperature', defaultMessage: 'Temperature'},
});

export const importedInputMessages: MessageMap<LutInput> = defineMessages({
  log: {id: 'lut.importedInput.log', defaultMessage: 'Made for log'},
  video: {
    id: 'lut.importedInput.video',
    defaultMessage: 'Made for normal video',
  },
});

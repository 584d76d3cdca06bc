import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import {number, object} from 'yup';
import type {CubeErrorCode} from '../../domain/lut/cubeLut';
import {
  GRADING_RANGE,
  NEUTRAL_GRADING,
  type Grading,
} from '../../domain/lut/grading';
import {
  importedLutsSchema,
  type ImportedLut,
  type LutInput,
} from '../../domain/lut/importedLut';
import type {Services} from '../../services/Services';
import {screenClosed} from '../navigation';
import {persistFields} from '../persistence';

export type ImportFailureCode =
  CubeErrorCode | 'lut/readFailed' | 'lut/writeFailed';
export type ImportFailure = {
  code: ImportFailureCode;
  lineNumber: number | null;
};

/** What the LutImport screen shows. `lutId` is generated when a file is picked. */
export type LutDialog = {lutId: string; name: string} & (
  | {step: 'chooseInput'}
  | {step: 'importing'; input: LutInput; progress: number}
  | {step: 'failed'; failure: ImportFailure}
  | {step: 'confirmRemoval'}
);

type LutState = {
  importedLuts: ImportedLut[];
  grading: Grading;
  /** Identifies the table that the native module holds. Null if it holds none, and while it is being replaced. */
  loadedTableKey: string | null;
  isPickerOpen: boolean;
  dialog: LutDialog | null;
};

const initialState: LutState = {
  importedLuts: [],
  grading: NEUTRAL_GRADING,
  loadedTableKey: null,
  isPickerOpen: false,
  dialog: null,
};

const lutSlice = createSlice({
  name: 'lut',
  initialState,
  reducers: {
    lutImported(state, {payload}: PayloadAction<ImportedLut>) {
      state.importedLuts.push(payload);
    },
    lutRemoved(state, {payload: lutId}: PayloadAction<string>) {
      state.importedLuts = state.importedLuts.filter(({id}) => id !== lutId);
    },
    gradingChanged(state, {payload}: PayloadAction<Partial<Grading>>) {
      Object.assign(state.grading, payload);
    },
    loadedTableChanged(state, {payload}: PayloadAction<string | null>) {
      state.loadedTableKey = payload;
    },
    pickerToggled(state, {payload}: PayloadAction<boolean>) {
      state.isPickerOpen = payload;
    },
    dialogChanged(state, {payload}: PayloadAction<LutDialog>) {
      state.dialog = payload;
    },
    lutInputConfirmed(state, {payload: input}: PayloadAction<LutInput>) {
      if (state.dialog?.step === 'chooseInput') {
        state.dialog = {...state.dialog, step: 'importing', input, progress: 0};
      }
    },
    importProgressed({dialog}, {payload}: PayloadAction<number>) {
      if (dialog?.step === 'importing') {
        dialog.progress = payload;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(screenClosed, (state, {payload: screenName}) => {
      if (screenName === 'LutImport') {
        state.dialog = null;
      }
    });
  },
});

export const {
  lutImported,
  lutRemoved,
  gradingChanged,
  loadedTableChanged,
  pickerToggled,
  dialogChanged,
  lutInputConfirmed,
  importProgressed,
} = lutSlice.actions;

const gradingValueSchema = number()
  .min(GRADING_RANGE.min)
  .max(GRADING_RANGE.max)
  .required();

export function createLutReducer({
  keyValueStorage,
}: Services): Reducer<LutState> {
  return persistFields(
    'lut',
    lutSlice.reducer,
    {
      importedLuts: importedLutsSchema,
      grading: object({
        contrast: gradingValueSchema,
        saturation: gradingValueSchema,
        temperature: gradingValueSchema,
      }).required(),
    },
    keyValueStorage,
  );
}

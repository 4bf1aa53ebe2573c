import type { TaskOptions } from '../../domain/tasks/task';
import type { TrimSettings } from '../../domain/trimming/trimSettings';
import type { AppDispatch, Dependencies } from '../../state/store';

/** What the steps of one import share. */
export interface ImportContext extends Dependencies, Pick<TaskOptions, 'signal'> {
  dispatch: AppDispatch;
  trim: TrimSettings;
  isSample: boolean;
  /** The same for every file, so that the Library lists the files of one import by name. */
  importedAt: number;
}

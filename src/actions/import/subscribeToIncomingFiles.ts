import type { AppDispatch, Dependencies } from '../../state/store';
import { importFiles } from './importFiles';

/** Imports the files that other apps open in Dyeline. Returns the function that unsubscribes. */
export function subscribeToIncomingFiles(onArrival: () => void) {
  return (dispatch: AppDispatch, _getState: unknown, { incomingFiles }: Dependencies) =>
    incomingFiles.subscribe(files => {
      dispatch(importFiles(files));
      onArrival();
    });
}

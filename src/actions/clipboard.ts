import type { AppThunk } from '../state/store';

export function writeClipboard(text: string): AppThunk {
  return (_dispatch, _getState, { clipboard }) => clipboard.writeText(text);
}

export function readClipboard(): AppThunk<string> {
  return (_dispatch, _getState, { clipboard }) => clipboard.readText();
}

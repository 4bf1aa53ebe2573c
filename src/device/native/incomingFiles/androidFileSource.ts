import { AppState } from 'react-native';
import type { ExternalFile } from '../../services';
import { wrapAndroidDocument } from '../externalFiles';
import { nativeFileSystem } from '../nativeFileSystem';
import NativeIncomingContent from '../specs/NativeIncomingContent';
import type { IncomingFileSource } from './createIncomingFiles';

/** Reads the app's own intent queue, because Linking reports neither shares nor display names. */
export function createAndroidFileSource(): IncomingFileSource {
  return {
    // Android pauses an activity before it delivers an intent, and resumes it afterwards.
    addChangeListener: listener => AppState.addEventListener('change', listener),

    async takeFiles() {
      if (!NativeIncomingContent)
        throw new Error('Native module IncomingContent is not registered');
      const { documents, texts } = await NativeIncomingContent.takePendingContent();
      return [...documents.map(wrapAndroidDocument), ...texts.map(wrapSharedText)];
    },
  };
}

/** The intent filter for text/plain files also matches selected text, such as a FASTA record. */
function wrapSharedText(text: string): ExternalFile {
  return {
    name: 'Shared text.txt',
    byteLength: null,
    copyTo: destination => nativeFileSystem.writeText(destination, text),
    release: async () => undefined,
  };
}

import { TurboModuleRegistry, type TurboModule } from 'react-native';

type IncomingContent = {
  documents: { uri: string; name: string | null; size: number | null }[];
  /** Text that was shared without a file. */
  texts: string[];
};

/**
 * Implemented on Android only, by IncomingContentModule.kt.
 * @public Codegen reads this interface and requires the name `Spec`.
 */
export interface Spec extends TurboModule {
  /** Removes and returns everything that other apps have sent since the previous call. */
  takePendingContent(): Promise<IncomingContent>;
}

export default TurboModuleRegistry.get<Spec>('IncomingContent');

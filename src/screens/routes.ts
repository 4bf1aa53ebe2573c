import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SourceKey } from '../domain/results/savedResult';
import type { Orientation } from '../domain/sequence/read';
import type { ReadPosition } from '../domain/trace/readPosition';

export type TabParams = {
  Library: undefined;
  Consensus: undefined;
  Log: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Trace: { traceId: string; focus?: ReadPosition; orientation?: Orientation };
  /** Chooses a reference for one read. */
  Align: { source: SourceKey };
  Alignment: { alignmentId: string };
  ConsensusRecord: { consensusId: string };
  Batch: { batchId: string };
  /** Pairs and merges a batch or a selection. */
  Pairs: { batchId: string } | { traceIds: readonly string[] };
  References: undefined;
  Reference: { referenceId: string };
  /** Chooses whichever of the reads and the reference is missing. */
  NewCloneCheck: { traceIds?: readonly string[]; referenceId?: string };
  CloneCheck: { checkId: string };
  /** The traces that cover one 0-based reference index, stacked. */
  ReadStack: { checkId: string; referenceIndex: number };
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

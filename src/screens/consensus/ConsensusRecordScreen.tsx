import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function ConsensusRecordScreen({ navigation }: StackScreenProps<'ConsensusRecord'>) {
  return (
    <Screen title="ConsensusRecord" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function TraceScreen({ navigation }: StackScreenProps<'Trace'>) {
  return (
    <Screen title="Trace" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

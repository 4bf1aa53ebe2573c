import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function BatchScreen({ navigation }: StackScreenProps<'Batch'>) {
  return (
    <Screen title="Batch" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function PairsScreen({ navigation }: StackScreenProps<'Pairs'>) {
  return (
    <Screen title="Pairs" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

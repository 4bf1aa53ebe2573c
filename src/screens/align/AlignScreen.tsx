import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function AlignScreen({ navigation }: StackScreenProps<'Align'>) {
  return (
    <Screen title="Align" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

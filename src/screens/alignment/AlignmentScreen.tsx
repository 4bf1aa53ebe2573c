import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function AlignmentScreen({ navigation }: StackScreenProps<'Alignment'>) {
  return (
    <Screen title="Alignment" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

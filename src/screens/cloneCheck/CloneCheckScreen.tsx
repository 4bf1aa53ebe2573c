import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function CloneCheckScreen({ navigation }: StackScreenProps<'CloneCheck'>) {
  return (
    <Screen title="CloneCheck" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

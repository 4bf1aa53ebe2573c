import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function NewCloneCheckScreen({ navigation }: StackScreenProps<'NewCloneCheck'>) {
  return (
    <Screen title="NewCloneCheck" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function ReferenceScreen({ navigation }: StackScreenProps<'Reference'>) {
  return (
    <Screen title="Reference" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

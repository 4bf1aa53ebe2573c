import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function ReferencesScreen({ navigation }: StackScreenProps<'References'>) {
  return (
    <Screen title="References" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

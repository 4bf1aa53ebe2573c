import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function LicencesScreen({ navigation }: StackScreenProps<'Licences'>) {
  return (
    <Screen title="Licences" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

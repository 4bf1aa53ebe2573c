import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function ReadStackScreen({ navigation }: StackScreenProps<'ReadStack'>) {
  return (
    <Screen title="ReadStack" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}

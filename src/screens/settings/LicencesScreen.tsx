import LICENCES from '../../../assets/licences.json';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../routes';

export function LicencesScreen({ navigation }: StackScreenProps<'Licences'>) {
  const textSheet = useSheet<(typeof LICENCES)[number]>();
  return (
    <Screen
      title="Licences"
      subtitle="Open-source software in Dyeline"
      layout="fill"
      onBack={navigation.goBack}
    >
      <CardList
        items={LICENCES}
        getKey={licence => licence.name}
        renderRow={licence => (
          <ListRow
            title={licence.name}
            subtitle={licence.spdxId}
            onPress={() => textSheet.open(licence)}
          />
        )}
      />
      <Sheet control={textSheet} title={textSheet.value?.name ?? ''}>
        <Text selectable variant="caption">
          {textSheet.value?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

import Dna from 'lucide-react-native/icons/dna';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSheet } from '../../components/sheets/useSheet';
import { describeReference } from '../../domain/reference/describeReference';
import { SavedCheckRow } from '../cloneCheck/SavedCheckRow';
import { useAppNavigation, type StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { usePagedQuery } from '../shared/usePagedQuery';
import { useQuery } from '../shared/useQuery';
import { AddReferenceSheet } from './AddReferenceSheet';

const TABS = [
  { value: 'references', label: 'Saved references' },
  { value: 'checks', label: 'Clone checks' },
];

export function ReferencesScreen({ navigation }: StackScreenProps<'References'>) {
  const [tab, setTab] = useState(TABS[0].value);
  const addSheet = useSheet();
  const header = <SegmentedControl label="Show" options={TABS} value={tab} onChange={setTab} />;
  const footer =
    tab === 'references' ? (
      <Button label="Add reference" icon={Plus} onPress={addSheet.open} />
    ) : (
      <Button
        label="Check a clone"
        icon={Plus}
        onPress={() => navigation.navigate('NewCloneCheck', {})}
      />
    );
  return (
    <Screen title="References" layout="fill" onBack={navigation.goBack} footer={footer}>
      {tab === 'references' ? <ReferenceList header={header} /> : <CheckList header={header} />}
      <AddReferenceSheet control={addSheet} />
    </Screen>
  );
}

function ReferenceList({ header }: { header: ReactNode }) {
  const navigation = useAppNavigation();
  const query = useQuery(stores => stores.references.listSaved(), []);
  const emptyState = (
    <EmptyState
      icon={Dna}
      title="No references yet"
      hint="Paste a sequence, or open a FASTA, GenBank or SnapGene file."
    />
  );
  return (
    <CardList
      items={query.data ?? []}
      getKey={reference => reference.id}
      renderRow={reference => (
        <ListRow
          title={reference.name}
          isName
          subtitle={describeReference(reference)}
          onPress={() => navigation.navigate('Reference', { referenceId: reference.id })}
        />
      )}
      header={header}
      empty={query.data ? emptyState : <QueryStatus query={query} />}
    />
  );
}

/** Lists every check, including those whose reference was never saved or has been deleted. */
function CheckList({ header }: { header: ReactNode }) {
  const query = usePagedQuery((stores, page) => stores.cloneChecks.list({}, page), []);
  const emptyState = (
    <EmptyState
      icon={ListChecks}
      title="No clone checks yet"
      hint="Put a clone’s reads on its map to get one verdict."
    />
  );
  return (
    <CardList
      items={query.data ?? []}
      getKey={check => check.id}
      renderRow={check => <SavedCheckRow check={check} />}
      header={header}
      empty={query.data ? emptyState : <QueryStatus query={query} />}
      onEndReached={query.loadMore}
    />
  );
}

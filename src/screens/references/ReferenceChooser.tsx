import { readStorage } from '../../actions/storage/readStorage';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useOperation } from '../../components/useOperation';
import { useAppDispatch } from '../../state/hooks';
import { QueryStatus } from '../shared/QueryStatus';
import { useQuery } from '../shared/useQuery';
import { DiscardTextGuard } from './DiscardTextGuard';
import { ReferenceInput, ReferenceNameField } from './ReferenceInput';
import { ReferenceOptions } from './ReferenceOptions';
import type { ReferenceChooserState } from './useReferenceChooser';

/** Chooses a saved or a new reference. It renders a run of children for a scrolling Screen. */
export function ReferenceChooser({ chooser }: { chooser: ReferenceChooserState }) {
  const isNewReference = chooser.source.kind !== 'saved';
  return (
    <>
      <SavedReferenceOptions chooser={chooser} />
      <ReferenceInput chooser={chooser} />
      {isNewReference && (
        <Card>
          <SwitchRow
            label="Save reference"
            description="Keep it for later alignments and checks"
            isChecked={chooser.shouldSave}
            onChange={chooser.setShouldSave}
          />
        </Card>
      )}
      {isNewReference && chooser.shouldSave && <ReferenceNameField chooser={chooser} />}
      <DiscardTextGuard isActive={chooser.hasUnusedText} />
    </>
  );
}

function SavedReferenceOptions({ chooser }: { chooser: ReferenceChooserState }) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const query = useQuery(stores => stores.references.listSaved(), []);
  const summaries = query.data ?? [];
  if (query.error) return <QueryStatus query={query} />;
  if (summaries.length === 0) return null;

  const selectReference = (index: number) =>
    operation.run(async () => {
      const { id } = summaries[index];
      const record = await dispatch(readStorage(stores => stores.references.get(id)));
      if (record) chooser.changeSource({ kind: 'saved', record });
    });
  const selectedId = chooser.source.kind === 'saved' ? chooser.source.record.id : null;
  return (
    <>
      <ReferenceOptions
        title="Saved references"
        options={summaries}
        selectedIndex={summaries.findIndex(summary => summary.id === selectedId)}
        onSelect={selectReference}
      />
      <ErrorNotice error={operation.error} />
    </>
  );
}

import { chooseCheckFeature } from '../../actions/cloneCheck/chooseCheckFeature';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import { sortFeatureIndexes } from '../../domain/cloneCheck/findingOrder';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { describeFeature } from '../../domain/reference/describeReference';
import { isOutOfDate } from '../../domain/results/savedResult';
import { formatCount } from '../../domain/text/formatNumbers';
import { useAppDispatch } from '../../state/hooks';
import { getCloneVerdictBadge } from './cloneVerdictBadge';

const WHOLE_REFERENCE_LABEL = 'Whole reference';
/** A longer list is virtualised, which needs a sheet of full height. */
const MAXIMUM_SHORT_LIST_LENGTH = 10;

/** Shows what the verdict is for, and opens the list of features, each with its own verdict. */
export function ScopeRow({ check }: { check: JudgedCheck }) {
  const { record, reference, judgement } = check;
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const sheet = useSheet();

  const chooseFeature = (featureIndex: number | null) =>
    operation.run(async () => {
      await dispatch(chooseCheckFeature(record.id, featureIndex));
      await sheet.close();
    });

  function renderOption(featureIndex: number | null) {
    const feature = featureIndex === null ? null : reference.features[featureIndex];
    const verdict =
      featureIndex === null ? judgement.referenceVerdict : judgement.featureVerdicts[featureIndex];
    return (
      <ListRow
        key={String(featureIndex)}
        kind="radio"
        title={feature?.name ?? WHOLE_REFERENCE_LABEL}
        subtitle={
          feature ? describeFeature(feature) : formatCount(reference.sequence.length, 'base')
        }
        badge={getCloneVerdictBadge(verdict, record)}
        isChecked={feature === judgement.feature}
        onPress={() => chooseFeature(featureIndex)}
      />
    );
  }

  const options = [null, ...sortFeatureIndexes(check)];
  const isShortList = options.length <= MAXIMUM_SHORT_LIST_LENGTH;
  return (
    <>
      <ListRow
        title={`Verdict for: ${judgement.feature?.name ?? WHOLE_REFERENCE_LABEL}`}
        isDisabled={isOutOfDate(record)}
        onPress={sheet.open}
      />
      <Sheet
        control={sheet}
        title="Verdict for"
        layout={isShortList ? 'scroll' : 'fill'}
        footer={operation.error && <ErrorNotice error={operation.error} />}
      >
        {isShortList ? (
          <Card>{options.map(renderOption)}</Card>
        ) : (
          <CardList items={options} getKey={String} renderRow={renderOption} />
        )}
      </Sheet>
    </>
  );
}

import { chooseCheckFeature } from '../../actions/cloneCheck/chooseCheckFeature';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { NameText } from '../../components/NameText';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import { judgeClone } from '../../domain/cloneCheck/judgeClone';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { describeFeature, describeReference } from '../../domain/reference/describeReference';
import { isOutOfDate } from '../../domain/results/savedResult';
import { useAppDispatch } from '../../state/hooks';
import { BadgeRow } from './BadgeRow';
import { getVerdictBadge } from './verdictBadge';

const WHOLE_REFERENCE_LABEL = 'Whole reference';

/** Shows what the verdict is for, and opens the list of features, each with its own verdict. */
export function ScopeRow({ check: { record, reference, judgement } }: { check: JudgedCheck }) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const sheet = useSheet();

  const chooseFeature = (featureIndex: number | null) =>
    operation.run(async () => {
      await dispatch(chooseCheckFeature(record.id, featureIndex));
      await sheet.close();
    });

  function renderOption(featureIndex: number | null) {
    const { verdict, feature } = judgeClone(record.body, reference, featureIndex);
    const name = feature?.name ?? WHOLE_REFERENCE_LABEL;
    return (
      <BadgeRow
        title={name}
        badge={getVerdictBadge(verdict, record)}
        captions={[feature ? describeFeature(feature) : describeReference(reference)]}
        onPress={() => chooseFeature(featureIndex)}
      >
        <NameText name={name} />
      </BadgeRow>
    );
  }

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
        layout="fill"
        footer={operation.error && <ErrorNotice error={operation.error} />}
      >
        <CardList
          items={[null, ...reference.features.keys()]}
          getKey={String}
          renderRow={renderOption}
        />
      </Sheet>
    </>
  );
}

import { loadJudgedCheck } from '../../actions/cloneCheck/loadJudgedCheck';
import { Screen } from '../../components/Screen';
import { describePosition } from '../../domain/cloneCheck/text/describeDifference';
import { formatInteger } from '../../domain/text/formatNumbers';
import type { StackScreenProps } from '../routes';
import { RecordStatus } from '../shared/RecordStatus';
import { useQuery } from '../shared/useQuery';
import { ReadStackView } from './stack/ReadStackView';

export function ReadStackScreen({ navigation, route }: StackScreenProps<'ReadStack'>) {
  const { checkId, referenceIndex } = route.params;
  const query = useQuery(stores => loadJudgedCheck(stores, checkId), [checkId]);
  const check = query.data ?? undefined;
  return (
    <Screen
      title={`Reads at ${formatInteger(referenceIndex + 1)}`}
      subtitle={check && describePosition(check, referenceIndex)}
      layout="fullWidth"
      onBack={navigation.goBack}
    >
      {check ? (
        <ReadStackView
          check={check}
          focusIndex={referenceIndex}
          onFocusChange={index => navigation.setParams({ referenceIndex: index })}
        />
      ) : (
        <RecordStatus query={query} recordKind="check" />
      )}
    </Screen>
  );
}

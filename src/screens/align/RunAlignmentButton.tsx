import { Keyboard } from 'react-native';
import { runAlignment } from '../../actions/alignment/runAlignment';
import { Button } from '../../components/Button';
import { OperationStatus } from '../../components/OperationStatus';
import { useOperation } from '../../components/useOperation';
import type { ReferenceChoice } from '../../domain/reference/reference';
import type { SourceKey } from '../../domain/results/savedResult';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../routes';

interface RunAlignmentButtonProps {
  source: SourceKey;
  /** Returns null when the reference is not valid. */
  submitReference: () => ReferenceChoice | null;
}

/** Holds the run's state, so that each progress update does not render the whole form again. */
export function RunAlignmentButton({ source, submitReference }: RunAlignmentButtonProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const operation = useOperation();

  function startAlignment() {
    const choice = submitReference();
    if (!choice) return;
    Keyboard.dismiss();
    operation.run(async options => {
      const alignmentId = await dispatch(runAlignment(source, choice, options));
      if (navigation.isFocused()) navigation.navigate('Alignment', { alignmentId });
    });
  }

  return (
    <>
      <OperationStatus operation={operation} label="Aligning" />
      <Button label="Run alignment" isBusy={operation.isRunning} onPress={startAlignment} />
    </>
  );
}

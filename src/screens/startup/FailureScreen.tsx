import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { describeError, UserError } from '../../domain/userError';

interface FailureScreenProps {
  title: string;
  hint: string;
  error: unknown;
  recoverLabel: string;
  onRecover: () => void;
}

/** Replaces the whole app when the library cannot be opened or a screen fails to render. */
export function FailureScreen({ title, hint, error, recoverLabel, onRecover }: FailureScreenProps) {
  const { message, detail } = describeError(error);
  return (
    <Screen title="Dyeline">
      <EmptyState icon={TriangleAlert} title={title} hint={hint}>
        <Notice
          tone="neutral"
          title={error instanceof UserError ? message : 'Technical details'}
          detail={detail}
        />
        <Button label={recoverLabel} onPress={onRecover} />
      </EmptyState>
    </Screen>
  );
}

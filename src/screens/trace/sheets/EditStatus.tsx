import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../../components/theme/tokens';
import { describeBase, describeEvidence } from '../../../domain/proofreading/inspectBase';
import { formatReadPosition } from '../../../domain/trace/readPosition';
import type { BaseEditor } from './useBaseEditor';

/** Says what the base is now, with the one action that follows from it. */
export function EditStatus({ editor }: { editor: BaseEditor }) {
  const { mode, inspection, position } = editor;
  if (mode === 'inserting') {
    const detail = `It goes to the right of base ${formatReadPosition(position)}.`;
    return <StatusRow title="Choose the base to insert" detail={detail} />;
  }
  if (mode === 'revertedAll') {
    return (
      <StatusRow title={describeBase(inspection)} detail="All bases reverted">
        <Button
          label="Undo"
          accessibleName="Undo revert all"
          variant="secondary"
          onPress={editor.undoChange}
        />
      </StatusRow>
    );
  }
  const { flag, base } = inspection;
  return (
    <StatusRow title={describeBase(inspection)} detail={describeEvidence(inspection)}>
      {flag && flag.iupac !== base && (
        <Button label={`Accept ${flag.iupac}`} onPress={() => editor.selectCode(flag.iupac)} />
      )}
    </StatusRow>
  );
}

interface StatusRowProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

function StatusRow({ title, detail, children }: StatusRowProps) {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== '' && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  labels: { flex: 1, paddingLeft: SPACING.xs },
});

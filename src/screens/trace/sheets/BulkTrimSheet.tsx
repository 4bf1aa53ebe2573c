import { useState } from 'react';
import { applyTrimToTraces } from '../../../actions/trace/applyTrim';
import { Button } from '../../../components/Button';
import { OperationStatus } from '../../../components/OperationStatus';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useOperation } from '../../../components/useOperation';
import { createQualityTrimFields, parseQualityTrim } from '../../../domain/edits/trimForm';
import { formatCount } from '../../../domain/text/formatNumbers';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { QUALITY_TRIM_OPTIONS, QualityTrimInputs } from './QualityTrimInputs';

interface BulkTrimSheetProps {
  control: SheetControl;
  traceIds: readonly string[];
}

export function BulkTrimSheet(props: BulkTrimSheetProps) {
  return (
    <Sheet control={props.control} title={`Trim ${formatCount(props.traceIds.length, 'trace')}`}>
      <BulkTrimForm {...props} />
    </Sheet>
  );
}

function BulkTrimForm({ control, traceIds }: BulkTrimSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const operation = useOperation();
  const settings = useAppSelector(selectSettings);
  const [method, setMethod] = useState(settings.trimMethod);
  const [fields, setFields] = useState(() => createQualityTrimFields(settings));
  const trim = parseQualityTrim(method, fields);

  const submitTrim = () =>
    operation.run(async options => {
      if (!trim) return;
      await dispatch(applyTrimToTraces(traceIds, trim, options));
      await control.close();
      showToast(`Trimmed ${formatCount(traceIds.length, 'trace')}`);
    });

  return (
    <>
      <SegmentedControl
        label="Trim method"
        options={QUALITY_TRIM_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      <QualityTrimInputs
        method={method}
        fields={fields}
        onChange={changes => setFields({ ...fields, ...changes })}
      />
      <Text variant="caption" color="muted">
        This replaces each trace’s current trim, manual ranges too. Edits stay.
      </Text>
      <OperationStatus operation={operation} label="Trimming" />
      <Button
        label="Apply trim"
        isDisabled={!trim}
        isBusy={operation.isRunning}
        onPress={submitTrim}
      />
    </>
  );
}

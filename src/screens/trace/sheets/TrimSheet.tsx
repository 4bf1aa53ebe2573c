import { useLayoutEffect, useState } from 'react';
import { applyTrim } from '../../../actions/trace/applyTrim';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { NumberField } from '../../../components/NumberField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { useOperation } from '../../../components/useOperation';
import { getPositionRule } from '../../../domain/edits/editPositions';
import {
  createTrimForm,
  isRangeReversed,
  parseTrimForm,
  type TrimForm,
} from '../../../domain/edits/trimForm';
import { NO_QUALITY_WARNING } from '../../../domain/reports/traceFacts';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { FieldRow } from './FieldRow';
import { QUALITY_TRIM_OPTIONS, QualityTrimInputs } from './QualityTrimInputs';
import { TrimPreview } from './TrimPreview';

const METHOD_OPTIONS = [
  ...QUALITY_TRIM_OPTIONS,
  { value: 'range', label: 'Range' },
  { value: 'whole', label: 'Keep all' },
] as const;

interface TrimSheetProps {
  control: SheetControl;
  trace: TraceRecord;
}

export function TrimSheet({ control, trace }: TrimSheetProps) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const settings = useAppSelector(selectSettings);
  const [typedForm, setTypedForm] = useState<TrimForm | null>(null);
  const form = typedForm ?? createTrimForm(trace, settings);
  const updateForm = (changes: Partial<TrimForm>) => setTypedForm({ ...form, ...changes });
  const trim = parseTrimForm(form, trace.calls.length);

  const { clearError } = operation;
  useLayoutEffect(() => {
    if (!control.isOpen) return;
    setTypedForm(null);
    clearError();
  }, [control.isOpen, clearError]);

  const submitTrim = () =>
    operation.run(async () => {
      if (!trim) return;
      await dispatch(applyTrim(trace.id, trim));
      await control.close();
    });

  return (
    <Sheet
      control={control}
      title="Trim settings"
      footer={
        <>
          <ErrorNotice error={operation.error} />
          <Button
            label="Apply trim"
            isDisabled={!trim}
            isBusy={operation.isRunning}
            onPress={submitTrim}
          />
        </>
      }
    >
      <SegmentedControl<TrimForm['method']>
        label="Trim method"
        options={METHOD_OPTIONS}
        value={form.method}
        onChange={method => updateForm({ method })}
      />
      {form.method === 'mott' || form.method === 'window' ? (
        <QualityTrimInputs method={form.method} fields={form} onChange={updateForm} />
      ) : (
        <RangeInputs form={form} baseCount={trace.calls.length} onChange={updateForm} />
      )}
      <TrimPreview trace={trace} trim={trim} />
      {!trace.hasQualities && <Notice tone="warning" {...NO_QUALITY_WARNING} />}
    </Sheet>
  );
}

interface RangeInputsProps {
  form: TrimForm;
  baseCount: number;
  onChange: (changes: Partial<TrimForm>) => void;
}

/** For "Keep all" the fields show the whole read, and typing in one switches to "Range". */
function RangeInputs({ form, baseCount, onChange }: RangeInputsProps) {
  const rule = getPositionRule(baseCount);
  const { firstPosition, lastPosition } =
    form.method === 'whole' ? { firstPosition: '1', lastPosition: String(baseCount) } : form;
  return (
    <FieldRow>
      <NumberField
        label="First kept base"
        rule={rule}
        value={firstPosition}
        onChangeText={text => onChange({ method: 'range', firstPosition: text, lastPosition })}
      />
      <NumberField
        label="Last kept base"
        rule={rule}
        value={lastPosition}
        errorText={isRangeReversed(form, baseCount) ? 'This is before the first base.' : undefined}
        onChangeText={text => onChange({ method: 'range', firstPosition, lastPosition: text })}
      />
    </FieldRow>
  );
}

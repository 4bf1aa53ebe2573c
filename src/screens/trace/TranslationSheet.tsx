import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetControl } from '../../components/sheets/useSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TRANSLATION_CODE_OPTIONS } from '../../domain/proofreading/translateRead';
import type { TranslationRow } from './useTraceView';

const FRAME_OPTIONS = ([0, 1, 2] as const).map(value => ({ value, label: `Frame ${value + 1}` }));

interface TranslationSheetProps {
  control: SheetControl;
  translation: TranslationRow;
  onChange(translation: TranslationRow): void;
}

/** Choosing a frame or a genetic code also turns the row on. */
export function TranslationSheet({ control, translation, onChange }: TranslationSheetProps) {
  return (
    <Sheet control={control} title="Translation">
      <Card>
        <SwitchRow
          label="Show translation"
          description="Frame 1 starts at the first kept base of the strand shown."
          isChecked={translation.isShown}
          onChange={isShown => onChange({ ...translation, isShown })}
        />
      </Card>
      <SegmentedControl
        label="Reading frame"
        options={FRAME_OPTIONS}
        value={translation.frame}
        onChange={frame => onChange({ ...translation, frame, isShown: true })}
      />
      <Section title="Genetic code">
        <Card>
          {TRANSLATION_CODE_OPTIONS.map(({ value: geneticCodeId, label }) => (
            <ListRow
              key={geneticCodeId}
              kind="radio"
              title={label}
              isChecked={geneticCodeId === translation.geneticCodeId}
              onPress={() => onChange({ ...translation, geneticCodeId, isShown: true })}
            />
          ))}
        </Card>
      </Section>
    </Sheet>
  );
}

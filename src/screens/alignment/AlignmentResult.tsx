import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatRow } from '../../components/StatRow';
import { formatAlignmentText } from '../../domain/alignmentReport/alignmentBlocks';
import { listAlignmentViews, listViewFigures } from '../../domain/alignmentReport/alignmentViews';
import { describeSiteEvidence } from '../../domain/alignmentReport/findingTables';
import { listHeadlines } from '../../domain/alignmentReport/listHeadlines';
import { PHASE_NOTE } from '../../domain/genotype/describeGenotype';
import type { AlignmentRecord, PeakLocation } from '../../domain/results/alignmentRecord';
import { useAppNavigation } from '../routes';
import { useCopyText } from '../shared/useCopyText';
import { AlleleChooser } from './AlleleChooser';
import { LineLengthProbe } from './LineLengthProbe';
import { PositionBar } from './PositionBar';
import { ResultList } from './ResultList';
import { listResultItems, listTabOptions, type ResultTab } from './resultItems';

/** Fits the narrowest phone. It applies until the first layout. */
const INITIAL_LINE_LENGTH = 30;

interface AlignmentResultProps {
  record: AlignmentRecord;
  isOutOfDate: boolean;
  /** Shown above the headlines. */
  status: ReactNode;
  onOpenTrace: (location: PeakLocation) => void;
}

/** The headlines, figures and tables of an alignment, as one scrolling list. */
export function AlignmentResult({
  record,
  isOutOfDate,
  status,
  onOpenTrace,
}: AlignmentResultProps) {
  const { body } = record;
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const [selectedTab, setSelectedTab] = useState<ResultTab>('differences');
  const [lineLength, setLineLength] = useState(INITIAL_LINE_LENGTH);

  const views = useMemo(() => listAlignmentViews(body), [body]);
  const defaultView = views.find(({ allele }) => !allele || allele.shift !== 0);
  const view = views.find(({ title }) => title === selectedTitle) ?? defaultView;
  const tabOptions = view ? listTabOptions(body, view) : [];
  const tab = tabOptions.some(option => option.value === selectedTab) ? selectedTab : 'differences';
  const items = useMemo(
    () => (view ? listResultItems(body, view, tab, lineLength) : []),
    [body, view, tab, lineLength],
  );
  const alleleNote = view?.allele ? PHASE_NOTE : null;
  const footnote = tab === 'mixedSites' ? describeSiteEvidence(body) : alleleNote;

  const header = (
    <>
      {status}
      {listHeadlines(body).map((headline, index) => (
        <Notice key={index} {...headline} />
      ))}
      {view && (
        <>
          {views.length > 1 && (
            <AlleleChooser
              record={record}
              isOutOfDate={isOutOfDate}
              views={views}
              selectedView={view}
              onSelect={({ title }) => setSelectedTitle(title)}
            />
          )}
          <StatRow stats={listViewFigures(view)} />
          <PositionBar view={view} mixedSites={body.mixedSites} />
          <SegmentedControl
            label="Show"
            options={tabOptions}
            value={tab}
            onChange={setSelectedTab}
          />
          {tab === 'text' && (
            <Button
              label="Copy alignment"
              variant="secondary"
              icon={Copy}
              onPress={() => copyText(formatAlignmentText(view), 'the alignment')}
            />
          )}
        </>
      )}
      {!view && (
        <Button
          label="Choose another reference"
          variant="secondary"
          onPress={() => navigation.popTo('Align', { source: record.sources[0] })}
        />
      )}
      <LineLengthProbe onChange={setLineLength} />
    </>
  );

  return (
    <ResultList
      body={body}
      items={items}
      header={header}
      footnote={footnote}
      onOpenTrace={onOpenTrace}
    />
  );
}

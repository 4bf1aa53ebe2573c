import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type {
  AnnotatedMixedSite,
  CheckedRead,
  MergedDifference,
} from '../../domain/cloneCheck/cloneCheck';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { ESTIMATED_QUALITY_NOTE } from '../../domain/cloneCheck/text/describeRead';
import type { IndexRange } from '../../domain/sequence/indexRange';
import { formatCount } from '../../domain/text/formatNumbers';
import { DifferenceRow, MixedSiteRow, ReadRow, UncoveredRow } from './findingRows';

const TABS = [
  { value: 'differences', label: 'Differences' },
  { value: 'mixed', label: 'Mixed' },
  { value: 'uncovered', label: 'Coverage' },
  { value: 'reads', label: 'Reads' },
] as const;
type Tab = (typeof TABS)[number]['value'];

const EMPTY_TITLES: Record<Tab, string> = {
  differences: 'No differences in the bases that were read',
  mixed: 'No mixed sites',
  uncovered: 'Every base is covered',
  reads: 'No reads',
};

type Finding = MergedDifference | AnnotatedMixedSite | IndexRange | CheckedRead;

/** The check's tables, scrolling below `children`. */
export function FindingList({ check, children }: { check: JudgedCheck; children: ReactNode }) {
  const [tab, setTab] = useState<Tab>('differences');
  const [areMiscallsShown, setAreMiscallsShown] = useState(false);
  const { differences, mixedSites, uncoveredRanges } = check.judgement;
  const { reads } = check.record.body;
  const credibleDifferences = differences.filter(({ status }) => status !== 'overruled');
  const miscallCount = differences.length - credibleDifferences.length;
  const findingsByTab: Record<Tab, readonly Finding[]> = {
    differences: areMiscallsShown ? differences : credibleDifferences,
    mixed: mixedSites,
    uncovered: uncoveredRanges,
    reads,
  };

  function renderFinding(finding: Finding) {
    if ('supporting' in finding) return <DifferenceRow check={check} difference={finding} />;
    if ('otherStrand' in finding) return <MixedSiteRow check={check} site={finding} />;
    if ('traceId' in finding) return <ReadRow check={check} traceId={finding.traceId} />;
    return <UncoveredRow check={check} range={finding} />;
  }

  return (
    <CardList
      items={findingsByTab[tab]}
      getKey={(_, index) => `${tab} ${index}`}
      renderRow={renderFinding}
      header={
        <>
          {children}
          <SegmentedControl label="Show" options={TABS} value={tab} onChange={setTab} />
        </>
      }
      empty={<Notice tone="neutral" title={EMPTY_TITLES[tab]} />}
      footer={
        <>
          {tab === 'differences' && miscallCount > 0 && (
            <Button
              label={`${areMiscallsShown ? 'Hide' : 'Show'} ${formatCount(miscallCount, 'likely miscall')}`}
              variant="plain"
              onPress={() => setAreMiscallsShown(!areMiscallsShown)}
            />
          )}
          {reads.some(read => !read.hasQualities) && (
            <Text variant="caption" color="muted">
              {ESTIMATED_QUALITY_NOTE}
            </Text>
          )}
        </>
      }
    />
  );
}

import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { AnnotatedMixedSite } from '../../domain/annotation/annotateMixedSite';
import type { CheckedRead, MergedDifference } from '../../domain/cloneCheck/cloneCheck';
import { sortBySeverity } from '../../domain/cloneCheck/findingOrder';
import type { Judgement } from '../../domain/cloneCheck/judgeClone';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { ESTIMATED_QUALITY_NOTE } from '../../domain/cloneCheck/text/describeRead';
import type { IndexRange } from '../../domain/sequence/indexRange';
import { formatCount } from '../../domain/text/formatNumbers';
import { DifferenceRow, FlagRow, MixedSiteRow, CheckedReadRow, UncoveredRow } from './findingRows';

const TABS = [
  { value: 'differences', label: 'Differences' },
  { value: 'mixed', label: 'Mixed' },
  { value: 'coverage', label: 'Coverage' },
] as const;
type Tab = (typeof TABS)[number]['value'];

const EMPTY_TITLES: Record<Tab, string> = {
  differences: 'No differences in the bases that were read',
  mixed: 'No mixed sites',
  coverage: 'No reads',
};

/** A number is the reference index of a flag that is no mixed site. */
type Finding = number | MergedDifference | AnnotatedMixedSite | IndexRange | CheckedRead;

/** Returns the table that explains the verdict. */
function getDecidingTab({ verdict, differences, suspectReads }: Judgement): Tab {
  if (verdict === 'confirmed' || verdict === 'notCovered') return 'coverage';
  if (verdict === 'differs' || differences.some(({ status }) => status === 'disputed'))
    return 'differences';
  return suspectReads.length > 0 ? 'coverage' : 'mixed';
}

/** The check's tables, scrolling below `children`. */
export function FindingList({ check, children }: { check: JudgedCheck; children: ReactNode }) {
  const [chosenTab, setChosenTab] = useState<Tab>();
  const tab = chosenTab ?? getDecidingTab(check.judgement);
  const [areMiscallsShown, setAreMiscallsShown] = useState(false);
  const { differences, mixedSites, standingFlagIndexes, uncoveredRanges, suspectReads } =
    check.judgement;
  const { reads } = check.record.body;
  const credibleDifferences = differences.filter(({ status }) => status !== 'overruled');
  const miscallCount = differences.length - credibleDifferences.length;
  const siteIndexes = new Set(mixedSites.map(site => site.referenceIndex));
  const nonSiteFlagIndexes = standingFlagIndexes.filter(index => !siteIndexes.has(index));
  const standingIndexes = new Set(standingFlagIndexes);
  const findingsByTab: Record<Tab, readonly Finding[]> = {
    differences: sortBySeverity(areMiscallsShown ? differences : credibleDifferences),
    mixed: [
      ...reads.filter(read => read.genotype),
      ...mixedSites.filter(site => standingIndexes.has(site.referenceIndex)),
      ...nonSiteFlagIndexes,
      ...mixedSites.filter(site => !standingIndexes.has(site.referenceIndex)),
    ],
    coverage: [
      ...suspectReads,
      ...uncoveredRanges,
      ...reads.filter(read => !suspectReads.includes(read)),
    ],
  };

  function renderFinding(finding: Finding) {
    if (typeof finding === 'number') return <FlagRow check={check} referenceIndex={finding} />;
    if ('supporting' in finding) return <DifferenceRow check={check} difference={finding} />;
    if ('otherStrand' in finding) return <MixedSiteRow check={check} site={finding} />;
    if ('traceId' in finding) return <CheckedReadRow check={check} traceId={finding.traceId} />;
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
          <SegmentedControl label="Show" options={TABS} value={tab} onChange={setChosenTab} />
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

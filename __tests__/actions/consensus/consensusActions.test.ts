import { buildConsensusReport } from '../../../src/actions/consensus/buildConsensusReport';
import { deleteConsensus } from '../../../src/actions/consensus/deleteConsensus';
import { refreshConsensus } from '../../../src/actions/consensus/refreshConsensus';
import { renameConsensus } from '../../../src/actions/consensus/renameConsensus';
import { runConsensus } from '../../../src/actions/consensus/runConsensus';
import { saveConsensus } from '../../../src/actions/consensus/saveConsensus';
import { settleConflict, undoSettlement } from '../../../src/actions/consensus/settleConflict';
import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { applyTrim } from '../../../src/actions/trace/applyTrim';
import { TaskCancelledError } from '../../../src/domain/tasks/task';
import { readsPicked } from '../../../src/state/consensusSlice';
import { startWithPair, startWithRecord } from '../../../test/consensusFixtures';
import { LEFT_FLANK, RIGHT_FLANK, SITE_INDEX } from '../../../test/readPairs';

describe('runConsensus', () => {
  test('logs the result under the name of the sample', async () => {
    const app = await startWithPair();
    await app.mergePair();
    expect(await app.listLogDetails()).toEqual([
      'clone: built from clone_F and clone_R, 121 bases, overlap 121, identity 99.2%, 1 conflict, quality gap 10',
    ]);
  });

  test('discards the result when other reads were picked meanwhile', async () => {
    const app = await startWithPair();
    const running = app.dispatch(runConsensus());
    app.dispatch(readsPicked({}));
    await running;
    expect(app.getLastRun()).toBeNull();
  });

  test('logs nothing when cancelled', async () => {
    const app = await startWithPair();
    await expect(app.dispatch(runConsensus({ signal: { aborted: true } }))).rejects.toThrow(
      TaskCancelledError,
    );
    expect(await app.listLogDetails()).toEqual([]);
  });

  test('refuses one trace as both reads', async () => {
    const app = await startWithPair();
    app.dispatch(readsPicked({ forward: app.forwardId, reverse: app.forwardId }));
    await app.mergePair();
    expect(app.getLastRun().outcome).toEqual({ status: 'sameTrace' });
  });
});

describe('saveConsensus', () => {
  test('saves once on a double tap', async () => {
    const app = await startWithPair();
    const draft = await app.mergePair();
    await Promise.all([app.dispatch(saveConsensus(draft)), app.dispatch(saveConsensus(draft))]);
    expect((await app.listLogDetails()).filter(detail => detail.includes('saved'))).toHaveLength(1);
  });

  test('refuses a draft whose read has been edited since', async () => {
    const app = await startWithPair();
    const draft = await app.mergePair();
    await app.editForwardSite('T');
    await expect(app.dispatch(saveConsensus(draft))).rejects.toThrow('A read has just changed');
  });
});

describe('settleConflict', () => {
  const FLAGGED = { call: 'T', secondary: 'C' };

  test.each([
    [{ call: 'A' }, { call: 'C' }, 'A'],
    [{ call: 'A' }, { call: 'C' }, 'C'],
    [{ call: 'A' }, { call: '' }, 'A'],
    [{ call: '' }, { call: 'C' }, 'C'],
    [{ call: '' }, { call: 'C' }, '-'],
    [FLAGGED, FLAGGED, 'T'],
    [FLAGGED, FLAGGED, 'C'],
  ])('settles %j against %j as %s', async (forwardSite, reverseSite, code) => {
    const app = await startWithPair(forwardSite, reverseSite);
    const draft = await app.mergePair();
    await app.dispatch(settleConflict(draft, draft.body.conflicts[0], code));
    expect((await app.mergePair()).body).toMatchObject({
      sequence: LEFT_FLANK + code.replace('-', '') + RIGHT_FLANK,
      conflicts: [],
    });
  });

  test('settles a flagged site back to its call after it was settled as the code', async () => {
    const app = await startWithPair(FLAGGED, FLAGGED);
    for (const code of ['Y', 'T']) {
      const draft = await app.mergePair();
      await app.dispatch(settleConflict(draft, draft.body.conflicts[0], code));
    }
    expect((await app.mergePair()).body.sequence[SITE_INDEX]).toBe('T');
  });

  test('logs the edit of the reverse read in that file’s orientation', async () => {
    const app = await startWithPair();
    const draft = await app.mergePair();
    await app.dispatch(settleConflict(draft, draft.body.conflicts[0], 'A'));
    expect((await app.listLogDetails()).slice(1)).toEqual(['clone_R: base 61 changed from G to T']);
  });

  test('refuses a second tap, which would insert the base twice', async () => {
    const app = await startWithPair({ call: 'A' }, { call: '' });
    const draft = await app.mergePair();
    const settleSite = () => app.dispatch(settleConflict(draft, draft.body.conflicts[0], 'A'));
    await settleSite();
    await expect(settleSite()).rejects.toThrow('A read has just changed');
  });

  test('is reverted in both reads by undoSettlement', async () => {
    const app = await startWithPair();
    const draft = await app.mergePair();
    const readChanges = await app.dispatch(settleConflict(draft, draft.body.conflicts[0], 'M'));
    await app.dispatch(undoSettlement(readChanges));
    expect((await app.mergePair()).body).toEqual(draft.body);
  });
});

describe('a saved record', () => {
  test('outlives its deleted trace', async () => {
    const app = await startWithRecord();
    await app.dispatch(deleteTraces([app.forwardId]));
    expect(await app.getRecord()).toMatchObject({
      sources: [{ name: 'clone_F', status: 'deleted' }, { status: 'current' }],
      body: app.draft.body,
    });
  });

  test('is refreshed in place, under its own name', async () => {
    const app = await startWithRecord();
    await app.dispatch(renameConsensus(app.draft.id, 'Isolate 7'));
    await app.editForwardSite('C');
    await app.dispatch(refreshConsensus(app.draft.id));
    expect(await app.getRecord()).toMatchObject({
      name: 'Isolate 7',
      sources: [{ status: 'current' }, { status: 'current' }],
      body: { sequence: `${LEFT_FLANK}C${RIGHT_FLANK}` },
    });
  });

  test('is kept when its reads no longer merge', async () => {
    const app = await startWithRecord();
    await app.dispatch(
      applyTrim(app.forwardId, { method: 'manual', range: { start: 0, end: 10 } }),
    );
    await expect(app.dispatch(refreshConsensus(app.draft.id))).rejects.toThrow(
      'Reads do not overlap',
    );
    expect((await app.getRecord()).body).toEqual(app.draft.body);
  });

  test('stays deleted when it is deleted during a refresh', async () => {
    const app = await startWithRecord();
    await app.editForwardSite('C');
    await Promise.allSettled([
      app.dispatch(refreshConsensus(app.draft.id)),
      app.dispatch(deleteConsensus(app.draft.id)),
    ]);
    expect(await app.getRecord()).toBeNull();
  });
});

describe('buildConsensusReport', () => {
  test('draws both reads at each conflict', async () => {
    const app = await startWithRecord();
    const html = await app.dispatch(buildConsensusReport(app.draft.id));
    expect(html.match(/<svg/g)).toHaveLength(2);
  });

  test('draws no peaks of a read that has changed since', async () => {
    const app = await startWithRecord();
    await app.editForwardSite('C');
    const html = await app.dispatch(buildConsensusReport(app.draft.id));
    expect(html).toContain('Out of date');
    expect(html).not.toContain('<svg');
  });

  test('escapes markup in the name', async () => {
    const app = await startWithRecord();
    await app.dispatch(renameConsensus(app.draft.id, '<b>7</b>'));
    expect(await app.dispatch(buildConsensusReport(app.draft.id))).toContain(
      '<h1>&lt;b&gt;7&lt;/b&gt;</h1>',
    );
  });
});

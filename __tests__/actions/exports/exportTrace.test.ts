import { createHash } from 'node:crypto';
import { shareOriginalFile } from '../../../src/actions/exports/shareOriginalFile';
import { deleteBase, editBase, insertBase } from '../../../src/actions/trace/editBases';
import { undoChange } from '../../../src/actions/trace/undoRedo';
import { alignToTemplate, exportFile, TEMPLATE } from '../../../test/exportFixtures';
import { createPosition, startWithTrace } from '../../../test/startWithTrace';

const TEXT_FORMATS = ['fasta', 'fastq', 'qualityCsv'];

function exportTrace(app, format, options?) {
  return exportFile(app, { kind: 'trace', id: app.traceId }, format, options);
}

/** Keeps bases 2 to 6, which read CNTAC after the edits. */
async function startWithEditedTrace() {
  const app = await startWithTrace({
    name: 'read',
    calls: 'ACGTGCA',
    quals: [3, 40, 41, 42, 30, 44, 4],
    mixedPeaks: [{ position: 1, secondary: 'T' }],
  });
  const { dispatch, traceId } = app;
  await dispatch(editBase(traceId, { position: createPosition(3), base: 'N', orientation: 'fwd' }));
  await dispatch(
    insertBase(traceId, { position: createPosition(4), base: 'A', orientation: 'fwd' }),
  );
  await dispatch(deleteBase(traceId, createPosition(5)));
  return app;
}

describe('a trimmed and edited trace', () => {
  test.each([
    ['fasta', 'fwd', 'read.fasta', '>read bases 2-6, 3 edits\nCNTAC\n'],
    ['fasta', 'rev', 'read_revcomp.fasta', '>read bases 2-6, 3 edits, reverse complement\nGTANG\n'],
    ['fastq', 'fwd', 'read.fastq', '@read bases 2-6, 3 edits\nCNTAC\n+\nI!K?M\n'],
    [
      'fastq',
      'rev',
      'read_revcomp.fastq',
      '@read bases 2-6, 3 edits, reverse complement\nGTANG\n+\nM?K!I\n',
    ],
  ])('exports as %s, %s', async (format, orientation, name, text) => {
    expect(await exportTrace(await startWithEditedTrace(), format, { orientation })).toMatchObject({
      name,
      text,
    });
  });

  test('has only its kept bases in the quality CSV', async () => {
    const { text } = await exportTrace(await startWithEditedTrace(), 'qualityCsv');
    expect(text.trimEnd().split('\r\n')).toEqual([
      'index,base,Q,trimmed,edited,flagged',
      '2,C,40,false,false,true',
      '3,N,0,false,true,false',
      '4,T,42,false,false,false',
      '4+1,A,30,false,true,false',
      '6,C,44,false,false,false',
    ]);
  });

  test('adds its trimmed ends to the quality CSV on request', async () => {
    const { text } = await exportTrace(await startWithEditedTrace(), 'qualityCsv', {
      includeTrimmedEnds: true,
    });
    const lines = text.trimEnd().split('\r\n');
    expect([lines[1], lines.at(-1)]).toEqual(['1,A,3,true,false,false', '7,A,4,true,false,false']);
  });

  test('keeps its base numbers in a reversed quality CSV', async () => {
    const { text } = await exportTrace(await startWithEditedTrace(), 'qualityCsv', {
      orientation: 'rev',
    });
    expect(text.match(/^[\d+]+,./gm)).toEqual(['6,G', '4+1,T', '4,A', '3,N', '2,G']);
  });

  test('states the orientation inside a reversed quality CSV', async () => {
    const { text } = await exportTrace(await startWithEditedTrace(), 'qualityCsv', {
      orientation: 'rev',
    });
    expect(text.split('\r\n').slice(0, 2)).toEqual([
      'index,base,Q,trimmed,edited,flagged,reverse_complement',
      '6,G,44,false,false,false,true',
    ]);
  });

  test('shares its original bytes', async () => {
    const { dispatch, device, trace } = await startWithEditedTrace();
    await dispatch(shareOriginalFile(trace.id));
    const [{ name, bytes }] = device.sharedFiles;
    expect([name, createHash('sha256').update(bytes).digest('hex')]).toEqual([
      'read.ab1',
      trace.sha256,
    ]);
  });

  test('has its checksum, trim, edits, flags, sequence and the notice in the PDF', async () => {
    const app = await startWithEditedTrace();
    const visibleText = (await exportTrace(app, 'pdf')).text.replace(/(<[^>]+>\s*)+/g, ' ');
    for (const expected of [
      app.trace.sha256,
      'Kept range 2–6 Trim Mott, limit 0.05',
      '3 Changed G N',
      '4+1 Inserted - A',
      '5 Deleted G -',
      '2 T is 60% of C Y C 40',
      'Sequence 2 CNTAC',
      'research and education',
    ]) {
      expect(visibleText).toContain(expected);
    }
  });

  test('says in a reversed PDF that it is reversed', async () => {
    const { text } = await exportTrace(await startWithEditedTrace(), 'pdf', { orientation: 'rev' });
    expect(text).toMatch(/Reverse complement\..*<\/header>.*GTANG/s);
  });
});

describe('the log', () => {
  test('names the format and the orientation', async () => {
    const app = await startWithTrace({ calls: TEMPLATE });
    await exportTrace(app, 'fastq', { orientation: 'rev' });
    expect(await app.listLogEntries()).toMatchObject([
      { action: 'export', targetId: app.traceId, detail: 'read: FASTQ, reverse complement' },
    ]);
  });

  test('has no entry for a cancelled share', async () => {
    const app = await startWithTrace({ calls: TEMPLATE });
    app.device.shareOutcome = 'cancelled';
    await exportTrace(app, 'fasta');
    expect(await app.listLogEntries()).toEqual([]);
  });
});

describe('a trace without quality values', () => {
  const SIGNAL = { calls: TEMPLATE, quals: 0 };

  test('has Q0 in FASTQ, not the estimate, and says why', async () => {
    const { text } = await exportTrace(await startWithTrace(SIGNAL), 'fastq');
    expect(text).toMatch(/^@read .*no quality values\n[ACGT]+\n\+\n!+\n$/);
  });

  test('has Q0 in the quality CSV', async () => {
    const { text } = await exportTrace(await startWithTrace(SIGNAL), 'qualityCsv');
    const qualityColumn = text
      .trimEnd()
      .split('\r\n')
      .map(line => line.split(',')[2]);
    expect(new Set(qualityColumn)).toEqual(new Set(['Q', '0']));
  });

  test('has the warning in place of a mean Q in the PDF', async () => {
    const { text } = await exportTrace(await startWithTrace(SIGNAL), 'pdf');
    expect(text).toContain('This file has no quality values');
    expect(text).toContain('<dt>Mean Q</dt><dd>No quality values</dd>');
  });
});

describe('a trace without usable sequence', () => {
  const SIGNAL = { calls: TEMPLATE, quals: 3 };

  test.each(TEXT_FORMATS)('gives a message instead of an empty %s file', async format => {
    await expect(exportTrace(await startWithTrace(SIGNAL), format)).rejects.toThrow(
      'No usable sequence',
    );
  });

  test('has a PDF that says so', async () => {
    const { text } = await exportTrace(await startWithTrace(SIGNAL), 'pdf');
    expect(text).toContain('<strong>No usable sequence</strong>');
  });
});

describe('an aligned trace', () => {
  function alignTo(app, referenceName, tail?) {
    return alignToTemplate(app, { kind: 'trace', id: app.traceId }, referenceName, tail);
  }

  async function startWithOutOfDateAlignment() {
    const app = await startWithTrace({ calls: TEMPLATE });
    await alignTo(app, 'pFirst');
    await app.dispatch(deleteBase(app.traceId, createPosition(60)));
    return app;
  }

  test.each(['alignmentReport', 'pdf'])('has its alignment in the %s', async format => {
    const app = await startWithTrace({ calls: TEMPLATE });
    await alignTo(app, 'pFirst');
    expect((await exportTrace(app, format)).text).toContain('pFirst');
  });

  test('exports the alignment that is asked for', async () => {
    const app = await startWithTrace({ calls: TEMPLATE });
    const alignmentId = await alignTo(app, 'pFirst');
    await alignTo(app, 'pSecond', 'ACGT');
    expect((await exportTrace(app, 'alignmentReport', { alignmentId })).text).toContain('pFirst');
  });

  test('refuses the report of an out-of-date alignment', async () => {
    const app = await startWithOutOfDateAlignment();
    await expect(exportTrace(app, 'alignmentReport')).rejects.toThrow('No up-to-date alignment');
  });

  test('omits an out-of-date alignment from the PDF', async () => {
    expect((await exportTrace(await startWithOutOfDateAlignment(), 'pdf')).text).not.toContain(
      'pFirst',
    );
  });

  test('prefers an up-to-date alignment to a newer one', async () => {
    const app = await startWithOutOfDateAlignment();
    await alignTo(app, 'pSecond', 'ACGT');
    await app.dispatch(undoChange(app.traceId));
    expect((await exportTrace(app, 'alignmentReport')).text).toContain('pFirst');
  });
});

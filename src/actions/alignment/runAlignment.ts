import { buildAlignmentBody } from '../../domain/alignmentReport/buildAlignmentBody';
import { describeOutcome } from '../../domain/alignmentReport/listHeadlines';
import type { Reference, ReferenceChoice } from '../../domain/reference/reference';
import type { SourceKey } from '../../domain/results/savedResult';
import { runTask, throwIfCancelled, type TaskOptions } from '../../domain/tasks/task';
import { alignmentSaved } from '../../state/alignmentSlice';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { storeReference } from '../references/storeReference';
import { commitChange } from '../storage/commitChange';
import { loadAlignmentSubject, requireSource } from './loadAlignmentSubject';

/**
 * Aligns a trace or a saved consensus, then saves and logs the result, which replaces any earlier
 * one against the same reference. Resolves to the alignment's id.
 */
export function runAlignment(
  sourceKey: SourceKey,
  choice: ReferenceChoice,
  options: TaskOptions = {},
): AppThunk<string> {
  return async (dispatch, getState, { createId }) => {
    const { source, subject } = await dispatch(loadAlignmentSubject(sourceKey, options));
    const { mixedPeakShare } = selectSettings(getState());
    const task = buildAlignmentBody(subject, choice.reference, mixedPeakShare);
    const body = await runTask(task, options);
    const name = `${source.name} on ${body.referenceName}`;
    const summary = { referenceName: body.referenceName, outcome: describeOutcome(body) };

    const draft = await dispatch(
      commitChange(async stores => {
        throwIfCancelled(options);
        await requireSource(stores, source);
        const id =
          (await deleteSupersededAlignment(stores, source.id, choice.reference)) ?? createId();
        const referenceId = await storeReference(stores, choice, createId);
        const identity = { id, name, createdAt: Date.now(), referenceId, fingerprint: null };
        const newDraft = { ...identity, sources: [source], summary, body };
        await stores.alignments.put(newDraft);
        const detail = `${name}: ${summary.outcome}`;
        await stores.log.append({ action: 'align', targetId: source.id, detail });
        return newDraft;
      }),
    );
    dispatch(alignmentSaved({ ...draft, sources: [{ ...source, status: 'current' }] }));
    return draft.id;
  };
}

/** Deletes the source's alignment to the same sequence, under any name, and returns its id. */
async function deleteSupersededAlignment(
  { alignments, references }: Stores,
  sourceId: string,
  { sequence }: Reference,
): Promise<string | null> {
  for (const { id, referenceId } of await alignments.list({ sourceId }, ALL_ROWS)) {
    const previousReference = referenceId === null ? null : await references.get(referenceId);
    if (previousReference?.sequence === sequence) {
      await alignments.delete(id);
      return id;
    }
  }
  return null;
}

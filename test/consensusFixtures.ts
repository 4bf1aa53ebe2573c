import { runConsensus } from '../src/actions/consensus/runConsensus';
import { saveConsensus } from '../src/actions/consensus/saveConsensus';
import { editBase } from '../src/actions/trace/editBases';
import { readsPicked, selectLastConsensusRun } from '../src/state/consensusSlice';
import { insertTestTrace } from './insertTestTrace';
import { buildPairOptions, SITE_INDEX } from './readPairs';
import { startTestApp } from './testDevice';

const SITE = { baseIndex: SITE_INDEX, insertionOffset: 0 };

/** Starts the app with a picked pair that disagrees at one site. */
export async function startWithPair(forwardSite = { call: 'A' }, reverseSite = { call: 'C' }) {
  const app = await startTestApp();
  const options = buildPairOptions(forwardSite, reverseSite);
  const { id: forwardId } = await insertTestTrace(app.device, options.forward);
  const { id: reverseId } = await insertTestTrace(app.device, options.reverse);
  app.dispatch(readsPicked({ forward: forwardId, reverse: reverseId }));
  const getLastRun = () => selectLastConsensusRun(app.store.getState());
  return {
    ...app,
    forwardId,
    getLastRun,
    async mergePair() {
      await app.dispatch(runConsensus());
      return getLastRun().outcome.draft;
    },
    editForwardSite: base =>
      app.dispatch(editBase(forwardId, { position: SITE, base, orientation: 'fwd' })),
    listLogDetails: async () => (await app.listLogEntries()).map(entry => entry.detail),
  };
}

export async function startWithRecord() {
  const app = await startWithPair();
  const draft = await app.mergePair();
  await app.dispatch(saveConsensus(draft));
  const getRecord = () => app.readStores(stores => stores.consensuses.get(draft.id));
  return { ...app, draft, getRecord };
}

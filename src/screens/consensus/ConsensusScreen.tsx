import { Screen } from '../../components/Screen';

export function ConsensusScreen() {
  return <Screen title="Consensus">{null}</Screen>;
}

import { Screen } from '../../components/Screen';
import { useOperation } from '../../components/useOperation';
import type { StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { useOpenTrace } from '../shared/useOpenTrace';
import { useTraceChannels } from '../shared/useTraceChannels';
import { TraceViewer } from './TraceViewer';

export function TraceScreen({ navigation, route: { params } }: StackScreenProps<'Trace'>) {
  const traceQuery = useOpenTrace(params.traceId);
  const channelQuery = useTraceChannels(params.traceId);
  const { run, error, clearError } = useOperation();
  if (!traceQuery.data || !channelQuery.data) {
    return (
      <Screen title="Trace" onBack={navigation.goBack}>
        <QueryStatus query={traceQuery.error ? traceQuery : channelQuery} />
      </Screen>
    );
  }
  // New parameters for a mounted screen start a new view.
  return (
    <TraceViewer
      key={JSON.stringify(params)}
      trace={traceQuery.data}
      channels={channelQuery.data}
      params={params}
      run={run}
      error={error}
      clearError={clearError}
    />
  );
}

import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface EmptyLibraryProps {
  isImporting: boolean;
  onImport: () => void;
  onGenerateSampleData: () => void;
}

export function EmptyLibrary({ isImporting, onImport, onGenerateSampleData }: EmptyLibraryProps) {
  return (
    <EmptyState
      icon={AudioWaveform}
      title="No traces yet"
      hint="Import .ab1 or .scf files, or the whole zip from your sequencing facility."
    >
      <Button label="Import" icon={Plus} isBusy={isImporting} onPress={onImport} />
      <Button
        label="Generate sample data"
        variant="secondary"
        icon={FlaskConical}
        onPress={onGenerateSampleData}
      />
    </EmptyState>
  );
}

export function NoMatchingTraces({ onClearFilter }: { onClearFilter: () => void }) {
  return (
    <EmptyState icon={SearchX} title="No traces match" hint="Try another search or filter.">
      <Button label="Show all traces" variant="secondary" onPress={onClearFilter} />
    </EmptyState>
  );
}

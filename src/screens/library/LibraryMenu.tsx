import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dna from 'lucide-react-native/icons/dna';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppNavigation } from '../routes';

interface LibraryMenuProps {
  hasTraces: boolean;
  onSelect: () => void;
  onGenerateSampleData: () => void;
}

export function LibraryMenu({ hasTraces, onSelect, onGenerateSampleData }: LibraryMenuProps) {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const traceItems: MenuItem[] = [
    {
      label: 'Select traces',
      description: 'Rename, delete, trim, pair, check or export',
      icon: SquareCheck,
      onSelect,
    },
    {
      label: 'Check a clone',
      description: 'Compare reads with a map or sequence',
      icon: ClipboardCheck,
      onSelect: () => navigation.navigate('NewCloneCheck', {}),
    },
  ];
  const items: MenuItem[] = [
    ...(hasTraces ? traceItems : []),
    { label: 'References', icon: Dna, onSelect: () => navigation.navigate('References') },
    { label: 'Generate sample data', icon: FlaskConical, onSelect: onGenerateSampleData },
  ];
  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={sheet.open} />
      <MenuSheet control={sheet} title="More" items={items} />
    </>
  );
}

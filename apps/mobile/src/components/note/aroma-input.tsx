import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { AromaSheet } from './aroma-sheet';

interface AromaInputProps {
  label: string;
  aromas: string[];
  onChange: (aromas: string[]) => void;
}

export function AromaInput({ label, aromas, onChange }: AromaInputProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row gap="sm" wraps role="group" aria-label={label}>
      {aromas.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected
          onPress={() => onChange(aromas.filter((aroma) => aroma !== name))}
        />
      ))}
      <Chip label={`Add ${label.toLowerCase()}`} icon={Plus} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <AromaSheet
          title={label}
          aromas={aromas}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

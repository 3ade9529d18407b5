import { MAX_AROMA_COUNT, MAX_NAME_LENGTH } from '@coach/core/grid';
import { capitaliseText } from '@coach/core/text';
import {
  AROMA_CLUSTERS,
  parseTypedAromas,
  searchAromaFamilies,
  type AromaCluster,
} from '@coach/core/wine';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const CLUSTER_OPTIONS = AROMA_CLUSTERS.map((cluster) => ({
  value: cluster,
  label: capitaliseText(cluster),
}));

interface AromaSheetProps {
  title: string;
  aromas: string[];
  onChange: (aromas: string[]) => void;
  onClose: () => void;
}

export function AromaSheet({ title, aromas, onChange, onClose }: AromaSheetProps) {
  const [cluster, setCluster] = useState<AromaCluster>('primary');
  const [query, setQuery] = useState('');
  const typedAromas = parseTypedAromas(query);
  const isFull = aromas.length >= MAX_AROMA_COUNT;

  function addAromas(names: string[]) {
    if (names.length > 0) onChange([...new Set([...aromas, ...names])].slice(0, MAX_AROMA_COUNT));
    setQuery('');
  }

  function toggleAroma(name: string) {
    if (aromas.includes(name)) onChange(aromas.filter((aroma) => aroma !== name));
    else addAromas([name]);
  }

  function submitAromas() {
    addAromas(typedAromas);
    onClose();
  }

  return (
    <Sheet
      title={title}
      isFullHeight
      onClose={onClose}
      footer={<Button label="Done" onPress={submitAromas} />}
    >
      <TextField
        label="Search, or add your own"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => addAromas(typedAromas)}
        error={isFull ? `A note holds up to ${MAX_AROMA_COUNT} aromas.` : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
      />
      {typedAromas.length > 0 ? (
        <Row>
          <Chip
            label={`Add “${typedAromas.join(', ')}”`}
            icon={Plus}
            onPress={() => addAromas(typedAromas)}
          />
        </Row>
      ) : (
        <SegmentedControl
          label="Cluster"
          options={CLUSTER_OPTIONS}
          value={cluster}
          onSelect={setCluster}
        />
      )}
      {searchAromaFamilies(cluster, query).map((family) => (
        <Column key={`${family.cluster} ${family.name}`} gap="sm">
          <Text variant="heading" headingLevel={3}>
            {capitaliseText(family.name)}
          </Text>
          <Row gap="sm" wraps>
            {family.aromas.map((name) => (
              <Chip
                key={name}
                label={name}
                isSelected={aromas.includes(name)}
                onPress={() => toggleAroma(name)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

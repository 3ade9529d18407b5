import { formatGlassName } from '@coach/core/flights';
import type { Tasting } from '@coach/core/tasting';
import { SegmentedControl } from '../../../ui/segmented-control';

/** More glasses than this fit on one row only as bare numbers. */
const MAX_NAMED_GLASS_COUNT = 3;

interface GlassSelectorProps {
  glasses: Tasting[];
  selectedId: string;
  onSelect: (id: string) => void;
}

export function GlassSelector({ glasses, selectedId, onSelect }: GlassSelectorProps) {
  if (glasses.length < 2) return null;
  const hasRoomForNames = glasses.length <= MAX_NAMED_GLASS_COUNT;
  const options = glasses.map((tasting) => ({
    value: tasting.id,
    label: hasRoomForNames ? formatGlassName(tasting) : String(tasting.glass?.number),
  }));
  return <SegmentedControl label="Wine" options={options} value={selectedId} onSelect={onSelect} />;
}

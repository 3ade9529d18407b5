import { formatWineTitle, type Tasting } from '@coach/core/tasting';
import { useState } from 'react';
import { Banner } from '../../../ui/banner';

interface UnappliedCorrectionBannerProps {
  tasting: Tasting;
  onDiscard: () => void;
}

/** Explains why the form opens with details that differ from the tasting's wine. */
export function UnappliedCorrectionBanner({ tasting, onDiscard }: UnappliedCorrectionBannerProps) {
  const [hasOpenedWithDraft] = useState(tasting.revealDraft !== undefined);
  if (!hasOpenedWithDraft || !tasting.wine) return null;
  return (
    <Banner
      message={`You left this correction unfinished. The wine stays ${formatWineTitle(tasting.wine)} until you tap Grade.`}
      action={{ label: 'Discard the correction', onPress: onDiscard }}
    />
  );
}

import type { ReadLabelResponse } from '@coach/core/api';
import { createRevealDraft, revealDraftSchema } from '@coach/core/tasting';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { ConsentSheet } from '../../../../components/grading/consent-sheet';
import { useServices } from '../../../../services/context';
import { announceMessage } from '../../../../ui/announcer';
import { Banner } from '../../../../ui/banner';
import { Button } from '../../../../ui/button';
import { Chip } from '../../../../ui/chip';
import { Column, Row } from '../../../../ui/layout';
import type { RevealFormApi } from '../use-reveal-form';
import { ScanFailureBanner } from './scan-failure-banner';
import { useLabelScan } from './use-label-scan';

function GrapeSuggestion({ form, grapes }: { form: RevealFormApi; grapes: string }) {
  return (
    <form.Subscribe selector={(state) => state.values.grapes === ''}>
      {(isBlank) =>
        isBlank && (
          <Row>
            <Chip
              label={`Add ${grapes}`}
              detail="Usual for this wine, but not on its label"
              icon={Plus}
              onPress={() => form.setFieldValue('grapes', grapes)}
            />
          </Row>
        )
      }
    </form.Subscribe>
  );
}

export function LabelScan({ form }: { form: RevealFormApi }) {
  const { PhotoCapture } = useServices().camera;

  /** Replaces every field, so that nothing of another wine is mixed in. */
  function fillForm(label: ReadLabelResponse) {
    const draft = createRevealDraft({ ...label, source: 'label' });
    for (const name of revealDraftSchema.keyof().options) form.setFieldValue(name, draft[name]);
    announceMessage('The label has been read. Check the details.');
  }

  const { state, startScan, openCamera, cancelScan, handleCaptureResult } = useLabelScan(fillForm);
  const isReading = state.status === 'reading';
  return (
    <Column gap="sm">
      <Button
        label={isReading ? 'Reading the label…' : 'Scan the label'}
        variant="secondary"
        icon={ScanText}
        isBusy={isReading || state.status === 'capturing'}
        onPress={startScan}
      />
      {isReading && <Button label="Type it instead" variant="text" onPress={cancelScan} />}
      {state.status === 'askingConsent' && (
        <ConsentSheet
          declineLabel="Type the details"
          onAllow={openCamera}
          onDecline={cancelScan}
          onClose={cancelScan}
        />
      )}
      {state.status === 'capturing' && <PhotoCapture onResult={handleCaptureResult} />}
      {state.status === 'failed' && <ScanFailureBanner failure={state.failure} />}
      {state.status === 'read' && (
        <>
          <Banner message={`Read by ${state.label.sourceLabel}. Check it against the bottle.`} />
          {state.label.suggestedGrapes.length > 0 && (
            <GrapeSuggestion form={form} grapes={state.label.suggestedGrapes.join(', ')} />
          )}
        </>
      )}
    </Column>
  );
}

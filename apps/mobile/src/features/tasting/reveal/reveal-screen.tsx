import {
  createRevealDraft,
  markUngraded,
  requestGrading,
  revealWine,
  setRevealDraft,
} from '@coach/core/tasting';
import type { WineReveal } from '@coach/core/wine';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ConsentSheet } from '../../../components/grading/consent-sheet';
import { SaveErrorBanner } from '../../../components/records/save-error-banner';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { useDatabase } from '../../../store/context';
import { flights } from '../../../store/flights';
import { tastings } from '../../../store/tastings';
import { useRecordEditor } from '../../../store/use-record-editor';
import { LoadingScreen } from '../../../ui/screen';
import { showSaveError } from '../../../ui/toast';
import { FlightGate } from '../flight-gate';
import { MissingTastingScreen } from '../missing-tasting-screen';
import { BlankCallsBanner } from './blank-calls-banner';
import { RevealForm } from './reveal-form';
import { UnappliedCorrectionBanner } from './unapplied-correction-banner';

export function RevealScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { aiConsent } = useUser();
  const database = useDatabase();
  const {
    record: tasting,
    applyChange,
    saveChanges,
    hasSaveFailed,
  } = useRecordEditor(tastings, id);
  const [wineAwaitingConsent, setWineAwaitingConsent] = useState<WineReveal>();
  const [formKey, setFormKey] = useState(0);

  if (tasting === undefined) return <LoadingScreen title="Reveal" />;
  if (tasting === null) return <MissingTastingScreen />;

  const storeReveal = async (wine: WineReveal, hasConsent: boolean) => {
    setWineAwaitingConsent(undefined);
    const now = getNow();
    const isSaved = await applyChange((current) => {
      const revealed = revealWine(current, wine, now);
      return hasConsent ? requestGrading(revealed, now) : markUngraded(revealed, 'noConsent', now);
    });
    if (!isSaved) {
      // The banner may have been scrolled out of view.
      showSaveError();
      return;
    }
    const flight = tasting.glass && (await flights.findById(database, tasting.glass.flightId));
    if (tasting.wine) {
      router.dismissTo(`/tasting/${id}/result`);
    } else if (flight) {
      router.dismissTo(`/flight/${flight.id}`);
    } else {
      // Result takes the place of the grid, so that Back leaves the finished tasting.
      router.dismissTo(`/tasting/${id}`);
      router.replace(`/tasting/${id}/result`);
    }
  };

  const submitWine = async (wine: WineReveal) => {
    const keepsGrade = revealWine(tasting, wine, getNow()).grade !== undefined;
    if (aiConsent || keepsGrade) await storeReveal(wine, aiConsent);
    else setWineAwaitingConsent(wine);
  };

  const discardDraft = () => {
    void applyChange((current) => setRevealDraft(current, undefined));
    setFormKey(formKey + 1);
  };

  return (
    <FlightGate tasting={tasting} action="reveal">
      <RevealForm
        key={formKey}
        title={tasting.glass ? `Reveal wine ${tasting.glass.number}` : 'Reveal'}
        initialDraft={tasting.revealDraft ?? createRevealDraft(tasting.wine)}
        onChange={(draft) => void applyChange((current) => setRevealDraft(current, draft))}
        onSubmit={submitWine}
      >
        {hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />}
        <BlankCallsBanner tasting={tasting} />
        <UnappliedCorrectionBanner tasting={tasting} onDiscard={discardDraft} />
        {wineAwaitingConsent && (
          <ConsentSheet
            declineLabel="Save ungraded"
            onAllow={() => void storeReveal(wineAwaitingConsent, true)}
            onDecline={() => void storeReveal(wineAwaitingConsent, false)}
            onClose={() => setWineAwaitingConsent(undefined)}
          />
        )}
      </RevealForm>
    </FlightGate>
  );
}

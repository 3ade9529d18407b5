import { checkAge, MIN_AGE, type AgeDeclaration } from '@coach/core/api';
import WineOff from 'lucide-react-native/icons/wine-off';
import { useState, type ReactNode } from 'react';
import { getCurrentYear } from '../../../services/clock';
import { useServices } from '../../../services/context';
import { readAgeDeclaration, writeAgeDeclaration } from '../../../store/age-gate';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { showSaveError } from '../../../ui/toast';
import { WelcomeScreen } from './welcome-screen';

/** Wraps a screen instead of being a route before it, so that no link can skip it. */
export function AgeGate({ children }: { children: (declaration: AgeDeclaration) => ReactNode }) {
  const { preferences } = useServices();
  const [declaration, setDeclaration] = useState(() => readAgeDeclaration(preferences));

  function storeDeclaration(newDeclaration: AgeDeclaration | null) {
    try {
      writeAgeDeclaration(preferences, newDeclaration);
      setDeclaration(newDeclaration);
    } catch {
      showSaveError();
    }
  }

  if (!declaration) return <WelcomeScreen onDeclare={storeDeclaration} />;
  if (checkAge(declaration, getCurrentYear()) === 'allowed') return children(declaration);
  return (
    <Screen title="Sorry" onBack={null}>
      <EmptyState
        icon={WineOff}
        title={`You must be ${MIN_AGE} or over`}
        message="This app is for wine students of legal drinking age. We hope to see you then."
      >
        <Button label="I made a mistake" variant="text" onPress={() => storeDeclaration(null)} />
      </EmptyState>
    </Screen>
  );
}

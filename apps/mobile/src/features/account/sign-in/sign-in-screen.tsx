import { useState } from 'react';
import { useServices } from '../../../services/context';
import { hasSignedInBefore } from '../../../store/age-gate';
import { AgeGate } from '../age-gate/age-gate';
import { CodeStep } from './code-step';
import { MailRequestStep } from './mail-request-step';
import { PasswordStep } from './password-step';
import { ResetSentStep } from './reset-sent-step';

type StepName = 'password' | 'requestCode' | 'enterCode' | 'requestReset' | 'resetSent';

/** The steps share one route, so that the address never appears in a URL or a browser's history. */
function SignInSteps() {
  const { auth } = useServices();
  const [{ step, email }, setState] = useState<{ step: StepName; email: string }>({
    step: 'password',
    email: auth.getSession()?.user.email ?? '',
  });
  const returnToPassword = () => setState({ step: 'password', email });

  switch (step) {
    case 'password':
      return (
        <PasswordStep
          email={email}
          onRequestCode={(typedEmail) => setState({ step: 'requestCode', email: typedEmail })}
          onRequestReset={(typedEmail) => setState({ step: 'requestReset', email: typedEmail })}
        />
      );
    case 'requestCode':
      return (
        <MailRequestStep
          title="Sign in with a code"
          introduction="We'll e-mail you a one-time code, so you won't need your password."
          submitLabel="Send code"
          email={email}
          requestMail={auth.requestSignInCode}
          onSent={(sentEmail) => setState({ step: 'enterCode', email: sentEmail })}
          onBack={returnToPassword}
        />
      );
    case 'enterCode':
      return <CodeStep email={email} onBack={returnToPassword} />;
    case 'requestReset':
      return (
        <MailRequestStep
          title="Forgot password"
          introduction="We'll e-mail you a link, where you can choose a new password."
          submitLabel="Send link"
          email={email}
          requestMail={auth.requestPasswordReset}
          onSent={(sentEmail) => setState({ step: 'resetSent', email: sentEmail })}
          onBack={returnToPassword}
        />
      );
    case 'resetSent':
      return <ResetSentStep email={email} onBack={returnToPassword} />;
  }
}

export function SignInScreen() {
  const { preferences } = useServices();
  const [hasPassedGate] = useState(() => hasSignedInBefore(preferences));
  return hasPassedGate ? <SignInSteps /> : <AgeGate>{() => <SignInSteps />}</AgeGate>;
}

import Building from 'lucide-react-native/icons/building';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Lookup } from '@/api/generated/api.schemas';
import { saveLogin } from '@/api/login';
import { Button, EmptyState, Screen } from '@/components/ui';

import { CodeEntry } from '../components/CodeEntry';
import { EmailStep } from '../components/EmailStep';
import { PasswordStep } from '../components/PasswordStep';
import { SsoStep } from '../components/SsoStep';
import { StepScreen } from '../components/StepScreen';
import type { PendingSignIn } from '../hooks/usePasswordForm';

type SignInStep =
  | { name: 'email' }
  | { name: 'unknownBrokerage' }
  | { name: 'password' | 'sso'; lookup: Lookup }
  | { name: 'resetRequested' }
  | { name: 'code'; pendingSignIn: PendingSignIn };

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const restart = () => setStep({ name: 'email' });

  useEffect(() => {
    if (Platform.OS !== 'android' || step.name === 'email') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep({ name: 'email' });
      return true;
    });
    return () => subscription.remove();
  }, [step.name]);

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          defaultEmail={email}
          onLookup={(enteredEmail, lookup) => {
            setEmail(enteredEmail);
            setStep(lookup ? { name: lookup.mode, lookup } : { name: 'unknownBrokerage' });
          }}
        />
      );
    case 'unknownBrokerage':
      return (
        <Screen footer={<Button label="Try another email" onPress={restart} />}>
          <EmptyState
            icon={Building}
            title="Your brokerage does not use the app"
            message={`We found no active Dormer subscription for ${email}. Use your work email, or ask your broker.`}
          />
        </Screen>
      );
    case 'password':
      return (
        <PasswordStep
          email={email}
          brokerageName={step.lookup.brokerageName}
          onBack={restart}
          onAccepted={(pendingSignIn) => setStep({ name: 'code', pendingSignIn })}
          onResetRequested={() => setStep({ name: 'resetRequested' })}
        />
      );
    case 'sso':
      return <SsoStep email={email} brokerageName={step.lookup.brokerageName} onBack={restart} />;
    case 'code':
      return (
        <StepScreen title="Enter your code" onBack={restart}>
          <CodeEntry pendingSignIn={step.pendingSignIn} onSignedIn={saveLogin} />
        </StepScreen>
      );
    case 'resetRequested':
      return (
        <Screen footer={<Button variant="secondary" label="Back to sign-in" onPress={restart} />}>
          <EmptyState
            icon={MailCheck}
            title="Check your email"
            message={`If ${email} has an account, a link is on its way. Open it on this phone to choose a password.`}
          />
        </Screen>
      );
  }
}

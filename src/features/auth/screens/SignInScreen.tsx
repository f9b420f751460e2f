import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';

import type { LoginInput, Lookup, MfaChallenge } from '@/api/generated/api.schemas';
import { Button, EmptyState, Screen } from '@/components/ui';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { PasswordStep } from '../components/PasswordStep';

type SignInStep =
  | { name: 'email' }
  | { name: 'unknownBrokerage' }
  | { name: 'password'; lookup: Lookup }
  | { name: 'code'; credentials: LoginInput; challenge: MfaChallenge };

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const restart = () => setStep({ name: 'email' });

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          defaultEmail={email}
          onLookup={(enteredEmail, lookup) => {
            setEmail(enteredEmail);
            setStep(lookup ? { name: 'password', lookup } : { name: 'unknownBrokerage' });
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
          onChallenge={(credentials, challenge) => setStep({ name: 'code', credentials, challenge })}
        />
      );
    case 'code':
      return <CodeStep credentials={step.credentials} initialChallenge={step.challenge} onBack={restart} />;
  }
}

import { saveLogin } from '@/api/login';
import { Column, Text } from '@/components/ui';

import { SsoButton } from './SignInButtons';
import { StepScreen } from './StepScreen';
import { Streetscape } from './Streetscape';

interface SsoStepProps {
  email: string;
  brokerageName: string;
  onBack: () => void;
}

export function SsoStep({ email, brokerageName, onBack }: SsoStepProps) {
  return (
    <StepScreen
      title={`Sign in to ${brokerageName}`}
      description={email}
      onBack={onBack}
      footer={<SsoButton email={email} onSignedIn={saveLogin} />}
    >
      <Column fill gap="xl" justify="center">
        <Streetscape />
        <Text align="center">
          There’s no Dormer password to remember. Your brokerage’s own sign-in page opens, then brings you
          back.
        </Text>
      </Column>
    </StepScreen>
  );
}

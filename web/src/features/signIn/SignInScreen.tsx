import { type ReactNode, useState } from 'react';
import { useAppServices } from '../../services/context';
import { Button } from '../../ui/Button';
import type { CodePurpose } from './codePurposes';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { PasswordStep } from './PasswordStep';
import { SignInLayout } from './SignInLayout';

type Step =
  | { name: 'password'; email: string }
  | { name: 'email' | 'code'; email: string; purpose: CodePurpose };

export function SignInScreen(): ReactNode {
  const { session } = useAppServices();
  const [step, setStep] = useState<Step>(() => ({
    name: 'password',
    email: session.store.getState().expiredEmail ?? '',
  }));

  return (
    <SignInLayout>
      {step.name === 'password' && (
        <PasswordStep
          defaultEmail={step.email}
          onCodeNeeded={(purpose, email) => setStep({ name: 'email', purpose, email })}
        />
      )}
      {step.name === 'email' && (
        <EmailStep
          purpose={step.purpose}
          defaultEmail={step.email}
          onSent={(email) => setStep({ ...step, name: 'code', email })}
        />
      )}
      {step.name === 'code' && (
        <>
          <CodeStep purpose={step.purpose} email={step.email} />
          <Button onClick={() => setStep({ ...step, name: 'email' })}>Send a new code</Button>
        </>
      )}
      {step.name !== 'password' && (
        <Button variant="text" onClick={() => setStep({ name: 'password', email: step.email })}>
          Back to sign-in
        </Button>
      )}
    </SignInLayout>
  );
}

/** Sign-up and password reset prove the address with the same code as a magic link. */
export type CodePurpose = 'magicLink' | 'signUp' | 'passwordReset';

export type SignInStep =
  | { name: 'password'; email: string }
  | { name: 'codeRequest'; email: string; purpose: CodePurpose }
  | { name: 'code'; email: string; code?: string };

export interface StepProps {
  email: string;
  onStepChange: (step: SignInStep) => void;
}

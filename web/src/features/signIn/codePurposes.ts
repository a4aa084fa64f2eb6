/** Sign-up, password reset and the magic link all prove an address with an e-mailed code. */
export const CODE_PURPOSES = {
  signIn: {
    title: 'Sign in by e-mail',
    description: "We'll send a link and a code. No password needed.",
    passwordLabel: null,
    submitLabel: 'Sign in',
  },
  signUp: {
    title: 'Create an account',
    description: "It's free. We'll send a code to confirm your address.",
    passwordLabel: 'Password',
    submitLabel: 'Create account',
  },
  resetPassword: {
    title: 'Reset your password',
    description: "We'll send a code so you can choose a new one.",
    passwordLabel: 'New password',
    submitLabel: 'Save password',
  },
};
export type CodePurpose = keyof typeof CODE_PURPOSES;

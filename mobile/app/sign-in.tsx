import { verifyCodeRequestSchema } from '@sidehill/core/account';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/components/signIn/SignInScreen';

/** The magic link opens this route as `sidehill://sign-in?email=…&code=…`. */
export default function SignInRoute(): ReactNode {
  const { email, code } = useLocalSearchParams<{ email?: string; code?: string }>();
  // expo-router decodes a deep link twice, which turns a plus sign in the address into a space.
  const magicLink = verifyCodeRequestSchema.safeParse({
    email: email?.replaceAll(' ', '+'),
    code,
  }).data;
  return <SignInScreen key={magicLink?.code} magicLink={magicLink} />;
}

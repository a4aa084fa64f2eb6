import { verifyCodeRequestSchema } from '@sidehill/core/account';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/components/signIn/SignInScreen';

/** The magic link opens this route as `sidehill://sign-in?email=…&code=…`. */
export default function SignInRoute(): ReactNode {
  const magicLink = verifyCodeRequestSchema.safeParse(useLocalSearchParams()).data;
  return <SignInScreen key={magicLink?.code} magicLink={magicLink} />;
}

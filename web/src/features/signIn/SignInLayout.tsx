import type { ReactNode } from 'react';
import { Logo } from '../../ui/Logo';
import { ContourArt } from './ContourArt';

export function SignInLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <main className="flex min-h-dvh">
      <div className="flex w-full flex-col bg-card p-6 md:w-120 md:border-r md:border-border md:px-14 md:py-10">
        <Logo />
        <div className="my-auto flex flex-col gap-2 py-8">{children}</div>
        <p className="text-xs text-tertiary-text">No ads. No trackers. Your spots stay yours.</p>
      </div>
      <div className="relative hidden flex-1 items-end bg-accent-tint md:flex">
        <ContourArt />
        <p className="title relative w-full bg-linear-to-t from-accent-tint from-45% p-12 pt-32 text-5xl">
          Scout from home.
          <br />
          <span className="text-accent-text">Hunt with no signal.</span>
        </p>
      </div>
    </main>
  );
}

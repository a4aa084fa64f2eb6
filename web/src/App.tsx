import { QueryClientProvider } from '@tanstack/react-query';
import { Tooltip } from 'radix-ui';
import { type ReactNode, useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { Workspace } from './features/shell/Workspace';
import { MagicLinkScreen } from './features/signIn/MagicLinkScreen';
import { SignInScreen } from './features/signIn/SignInScreen';
import { useMagicLink } from './features/signIn/useMagicLink';
import type { AppServices } from './services/appServices';
import { AccountContext, AppServicesContext, useAppServices } from './services/context';
import { useIsSignedIn } from './services/hooks';
import { FailureScreen } from './ui/FailureScreen';
import { LOGO_URL } from './ui/Logo';
import { useThemeName } from './ui/useThemeName';

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <link rel="icon" href={LOGO_URL} />
      <DocumentTheme />
      <ErrorBoundary
        fallback={
          <FailureScreen title="Something went wrong" message="Everything you saved is safe." />
        }
      >
        <QueryClientProvider client={services.queryClient}>
          <Tooltip.Provider delayDuration={400} disableHoverableContent>
            <CurrentScreen />
          </Tooltip.Provider>
        </QueryClientProvider>
      </ErrorBoundary>
    </AppServicesContext>
  );
}

/** Sets the attribute that selects the colour variables of tailwind.config.ts. */
function DocumentTheme(): ReactNode {
  const themeName = useThemeName();
  useLayoutEffect(() => {
    document.documentElement.dataset.theme = themeName;
  }, [themeName]);
  return null;
}

function CurrentScreen(): ReactNode {
  const { account } = useStore(useAppServices().accountStore);
  const isSignedIn = useIsSignedIn();
  const { magicLink, dismissMagicLink } = useMagicLink();

  if (magicLink) {
    return <MagicLinkScreen key={magicLink.code} magicLink={magicLink} onDone={dismissMagicLink} />;
  }
  return (
    <>
      {!isSignedIn && <SignInScreen />}
      {account && (
        <AccountContext key={account.userId} value={account}>
          <div hidden={!isSignedIn}>
            <Workspace />
          </div>
        </AccountContext>
      )}
    </>
  );
}

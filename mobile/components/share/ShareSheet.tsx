import { zodResolver } from '@hookform/resolvers/zod';
import { getErrorMessage } from '@sidehill/core/api';
import { startInterval } from '@sidehill/core/clock';
import { inviteRequestSchema } from '@sidehill/core/share';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { MapPressBlocker } from '@/components/map/MapPressBlocker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useRequireLocation } from '@/lib/location/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { useShareState } from '@/lib/share/hooks';
import { formatShareStatus } from '@/lib/share/statusText';
import { ContactList } from './ContactList';
import { InvitationList } from './InvitationList';
import { InviteForm } from './InviteForm';
import { ShareWarnings } from './ShareWarnings';

const REFRESH_INTERVAL_MS = 10_000;

export function ShareSheet(): ReactNode {
  const { adapters, map, share } = useAccount();
  const state = useShareState();
  const inviteForm = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: { email: '' },
  });
  const { isDirty } = inviteForm.formState;

  useEffect(() => {
    // A failure leaves the stored lists on screen.
    const refreshLists = (): void => {
      if (adapters.appActivity.isInForeground()) void Promise.allSettled([share.refreshLists()]);
    };
    refreshLists();
    return startInterval(adapters.clock, refreshLists, REFRESH_INTERVAL_MS);
  }, [adapters, share]);
  useEffect(() => share.clearEndReason, [share]);

  return (
    <Sheet
      title="Share"
      subtitle={formatShareStatus(state)}
      hasChanges={isDirty}
      onClose={map.closeMode}
      footer={
        state.session ? (
          <Button label="Stop sharing" onPress={share.stopSharing} />
        ) : (
          state.contacts.length > 0 && <StartButton />
        )
      }
    >
      <ShareWarnings />
      <InvitationList />
      <ContactList />
      <InviteForm form={inviteForm} />
      {isDirty && <MapPressBlocker />}
    </Sheet>
  );
}

function StartButton(): ReactNode {
  const { share } = useAccount();
  const { viewerIds } = useShareState();
  const requirePro = useRequirePro();
  const requireLocation = useRequireLocation();
  const { mutate, isPending, error } = useMutation({ mutationFn: share.startSharing });
  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label="Start sharing"
        isDisabled={viewerIds.length === 0}
        isLoading={isPending}
        onPress={() => requirePro('liveSharing', () => requireLocation(mutate))}
      />
    </>
  );
}

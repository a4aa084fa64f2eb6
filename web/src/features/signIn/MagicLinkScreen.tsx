import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, verifyCode, verifyCodeRequestSchema } from '@sidehill/core/account';
import { useMutation } from '@tanstack/react-query';
import { Smartphone } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { Switch } from '../../ui/Switch';
import { TextField } from '../../ui/TextField';
import { buildPhoneAppUrl, type MagicLink } from './magicLink';
import { SignInForm } from './SignInForm';
import { SignInLayout } from './SignInLayout';

const formSchema = verifyCodeRequestSchema.pick({ password: true });

interface MagicLinkScreenProps {
  magicLink: MagicLink;
  onDone: () => void;
}

/** Asks before it uses the single-use code, because mail scanners open links too. */
export function MagicLinkScreen({ magicLink, onDone }: MagicLinkScreenProps): ReactNode {
  const { anonymousApi, session } = useAppServices();
  const [isSettingPassword, setIsSettingPassword] = useState(false);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    shouldUnregister: true,
  });
  const request = useMutation({
    mutationFn: (password?: string) => verifyCode(anonymousApi, { ...magicLink, password }),
    onSuccess(newSession) {
      onDone();
      session.startSession(newSession);
    },
  });
  const isPhone = matchMedia('(pointer: coarse)').matches;

  return (
    <SignInLayout>
      <SignInForm
        title="Finish signing in"
        description={`Continue as ${magicLink.email}.`}
        submitLabel={isPhone ? 'Continue in this browser' : 'Sign in'}
        submitVariant={isPhone ? 'outlined' : 'filled'}
        request={request}
        onSubmit={handleSubmit(({ password }) => request.mutate(password))}
      >
        {isPhone && (
          <a
            href={buildPhoneAppUrl(magicLink)}
            className="mb-4 flex h-14 items-center justify-center gap-2 rounded-md bg-accent text-base font-semibold text-on-accent"
          >
            <Smartphone />
            Open the Sidehill app
          </a>
        )}
        <Switch
          label="Set a new password"
          isOn={isSettingPassword}
          onChange={setIsSettingPassword}
        />
        {isSettingPassword && (
          <TextField
            label="New password"
            type="password"
            autoComplete="new-password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
            error={formState.errors.password?.message}
            {...register('password')}
          />
        )}
      </SignInForm>
      <Button variant="text" onClick={onDone}>
        Cancel
      </Button>
    </SignInLayout>
  );
}

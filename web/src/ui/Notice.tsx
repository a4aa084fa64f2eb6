import { clsx } from 'clsx';
import { CircleAlert, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

const TONES = {
  info: { Icon: Info, classes: 'border-border bg-subdued text-secondary-text' },
  warning: {
    Icon: TriangleAlert,
    classes: 'border-warning-border bg-warning-background text-warning-text',
  },
  error: { Icon: CircleAlert, classes: 'border-error-border bg-error-background text-error-text' },
};

interface NoticeProps {
  tone: keyof typeof TONES;
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactNode {
  const { Icon, classes } = TONES[tone];
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={clsx('flex gap-2.5 rounded-sm border px-3 py-2.5', classes)}
    >
      <Icon className="mt-px" />
      <div className="min-w-0 wrap-anywhere">{children}</div>
    </div>
  );
}

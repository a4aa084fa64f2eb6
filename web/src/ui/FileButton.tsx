import { type ChangeEvent, type ComponentProps, type ReactNode, useRef } from 'react';
import { Button } from './Button';

interface FileButtonProps extends ComponentProps<typeof Button> {
  accept: string;
  onChoose: (file: File) => void;
}

/** A button that opens the system's file picker. */
export function FileButton({ accept, onChoose, ...buttonProps }: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Cleared so that choosing the same file again is a change too.
    target.value = '';
    if (file) onChoose(file);
  }

  return (
    <>
      <input ref={inputRef} type="file" hidden accept={accept} onChange={handleChange} />
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
    </>
  );
}

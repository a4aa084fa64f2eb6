import { type ChangeEvent, type ComponentProps, type ReactNode, useRef } from 'react';
import { Button } from './Button';

interface FileButtonProps extends ComponentProps<typeof Button> {
  accept: string;
  multiple?: boolean;
  /** Receives at least one file. */
  onChoose: (files: File[]) => void;
}

/** A button that opens the system's file picker. */
export function FileButton({
  accept,
  multiple,
  onChoose,
  ...buttonProps
}: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const files = [...(target.files ?? [])];
    // Cleared so that choosing the same file again is a change too.
    target.value = '';
    if (files.length > 0) onChoose(files);
  }

  return (
    <>
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={accept}
        multiple={multiple}
        onChange={handleChange}
      />
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
    </>
  );
}

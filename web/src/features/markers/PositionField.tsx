import { formatCoordinates, parseCoordinates } from '@sidehill/core/coordinates';
import type { Position } from '@sidehill/core/geodesy';
import { type ReactNode, type Ref, useState } from 'react';
import { useUser } from '../../services/hooks';
import { TextField } from '../../ui/TextField';
import { showPosition } from '../map/camera';
import { DragHandle } from '../map/DragHandle';
import { useMapClick, useMapCursor, useMapInstance } from '../map/hooks';

interface PositionFieldProps {
  /** Null while the typed text is not a position. */
  value: Position | null;
  onChange: (position: Position | null) => void;
  error?: string;
  ref: Ref<HTMLInputElement>;
  /** Drawn on the map at `value`. */
  pin: ReactNode;
}

/** A position that the user types, clicks on the map or drags. */
export function PositionField({ value, onChange, error, ref, pin }: PositionFieldProps): ReactNode {
  const map = useMapInstance();
  const { coordFormat } = useUser();
  const [typedText, setTypedText] = useState<string | null>(null);

  function movePin(position: Position): void {
    setTypedText(null);
    onChange(position);
  }
  useMapClick(({ position }) => movePin(position));
  useMapCursor('crosshair');

  return (
    <>
      <TextField
        ref={ref}
        label="Coordinates"
        autoComplete="off"
        spellCheck={false}
        className="font-mono text-[13px]"
        error={error}
        value={typedText ?? (value ? formatCoordinates(value, coordFormat) : '')}
        onChange={({ target }) => {
          setTypedText(target.value);
          onChange(parseCoordinates(target.value));
        }}
        onBlur={() => typedText !== null && value && showPosition(map, value)}
      />
      {value && (
        <DragHandle label="Move the pin" position={value} onMove={movePin}>
          <span className="selected-pin">{pin}</span>
        </DragHandle>
      )}
    </>
  );
}

import { calculateDeclinationDeg } from '@sidehill/core/compass';
import { type NorthReference, sightingFormSchema } from '@sidehill/core/remoteMarker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import {
  applyNorthReference,
  applyRangeUnit,
  applyText,
  type RemoteMarkerDraft,
  type TypedFieldName,
} from '@/lib/remoteMarker/draft';
import { useServices } from '@/lib/services/hooks';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface SightingFieldsProps {
  draft: RemoteMarkerDraft;
  areEmptyFieldsInvalid: boolean;
  onChange: (draft: RemoteMarkerDraft) => void;
}

export function SightingFields({
  draft,
  areEmptyFieldsInvalid,
  onChange,
}: SightingFieldsProps): ReactNode {
  const { location } = useServices();
  const { form } = draft;
  const issues = sightingFormSchema.safeParse(form).error?.issues ?? [];

  function bindField(name: TypedFieldName): Partial<TextFieldProps> {
    const issue = issues.find(({ path }) => path[0] === name);
    return {
      value: form[name],
      error: form[name] !== '' || areEmptyFieldsInvalid ? issue?.message : undefined,
      selectTextOnFocus: true,
      onChangeText: (text) => onChange(applyText(draft, name, text)),
    };
  }

  function changeNorthReference(northReference: NorthReference): void {
    const { lastFix } = location.store.getState();
    const declinationDeg = lastFix && calculateDeclinationDeg(lastFix, lastFix.timeMs);
    onChange(applyNorthReference(draft, northReference, declinationDeg));
  }

  return (
    <>
      <Row>
        <TextField
          label="Range"
          unit={form.rangeUnit}
          inputMode="decimal"
          {...bindField('range')}
        />
        <TextField
          label="Bearing"
          unit={form.northReference === 'true' ? '°T' : '°M'}
          inputMode="decimal"
          {...bindField('bearing')}
        />
        <TextField
          label="Inclination"
          unit="°"
          placeholder="0"
          keyboardType={SIGNED_KEYBOARD_TYPE}
          {...bindField('inclination')}
        />
      </Row>
      <Row>
        <SegmentedControl
          label="Range unit"
          options={{ yd: 'Yards', m: 'Metres' }}
          value={form.rangeUnit}
          onChange={(rangeUnit) => onChange(applyRangeUnit(draft, rangeUnit))}
        />
        <SegmentedControl
          label="North reference"
          options={{ true: 'True', magnetic: 'Magnetic' }}
          value={form.northReference}
          onChange={changeNorthReference}
        />
      </Row>
    </>
  );
}

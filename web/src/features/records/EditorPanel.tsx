import type { RecordType } from '@sidehill/core/records';
import { formatKey } from '@sidehill/core/sync';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../services/context';
import { useWorkspace } from '../../services/hooks';
import {
  omitUnchangedDetails,
  type RecordEdit,
  SAVE_FAILURE_MESSAGE,
} from '../../services/records';
import { createSelectionPanel } from '../../services/workspace';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Panel } from '../shell/Panel';
import { useUnsavedChanges } from '../shell/useUnsavedChanges';

interface EditorPanelProps<Values extends FieldValues, Type extends RecordType> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  hasUnsavedChanges: boolean;
  canSave?: boolean;
  /** Turns the valid form values into the edit to save. */
  buildEdit: (values: Values) => RecordEdit<Type> | Promise<RecordEdit<Type>>;
  children: ReactNode;
}

/** The form of every record editor. A save selects the record; a failed one keeps the input. */
export function EditorPanel<Values extends FieldValues, Type extends RecordType>({
  title,
  subtitle,
  form,
  hasUnsavedChanges,
  canSave = true,
  buildEdit,
  children,
}: EditorPanelProps<Values, Type>): ReactNode {
  const { saveRecords, workspace } = useAccount();
  const originalRecord = useWorkspace(({ panel }) =>
    panel?.kind === 'editor' ? panel.savedRecord.record : null,
  );
  const formId = useId();
  useUnsavedChanges(hasUnsavedChanges);
  // Also counts a photo that is still being encoded.
  const isBusy = useIsMutating() > 0;
  const save = useMutation({
    async mutationFn(values: Values) {
      const edit = await buildEdit(values);
      await saveRecords([originalRecord ? omitUnchangedDetails(edit, originalRecord) : edit]);
      workspace.replacePanel(createSelectionPanel([formatKey(edit)]));
    },
  });

  return (
    <Panel
      title={title}
      subtitle={subtitle}
      actions={
        <div className="flex flex-1 flex-col gap-3">
          {save.isError && <Notice tone="error">{SAVE_FAILURE_MESSAGE}</Notice>}
          <div className="flex gap-2 *:flex-1">
            <Button onClick={() => workspace.requestPanel(null)}>Cancel</Button>
            <Button
              type="submit"
              form={formId}
              variant="filled"
              disabled={!canSave}
              isBusy={isBusy}
            >
              Save
            </Button>
          </div>
        </div>
      }
    >
      <Form id={formId} onSubmit={form.handleSubmit((values) => save.mutate(values))}>
        {children}
      </Form>
    </Panel>
  );
}

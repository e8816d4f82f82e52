import { useState, type ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { messageFor } from '@/core/refusal';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { useOnce } from './press-guards';
import { Text } from './text';
import { TextField } from './text-field';
import { WRITE_FAILED } from './toast';
import { useUnloadWarning } from './use-unload-warning';

interface PromptOptions {
  label: string;
  submitLabel: string;
  initialText?: string;
  inputProps?: TextInputProps;
  /** The prompt closes when this resolves. If it throws, the text stays with the reason beside it. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A one-field form, for a dialog that shows it as one of its steps. */
export function usePrompt(options: PromptOptions): { form: ReactNode; requestClose: () => void } {
  const { label, submitLabel, initialText = '', inputProps, onSubmit, onClose } = options;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  // A browser would put the caret before a note that is being edited.
  const [firstSelection] = useState(Platform.select({ web: { start: initialText.length } }));
  const submit = useOnce(
    () => onSubmit(text).then(onClose),
    (failure) => setError(messageFor(failure, WRITE_FAILED)),
  );

  function edit(next: string): void {
    setText(next);
    setError(null);
    setIsLeaving(false);
  }

  const form = (
    <>
      <TextField
        autoFocus
        selection={firstSelection}
        submitBehavior={inputProps?.multiline ? 'newline' : 'submit'}
        onSubmitEditing={inputProps?.multiline ? undefined : submit}
        {...inputProps}
        label={label}
        value={text}
        error={error}
        onChangeText={edit}
      />
      {isLeaving ? (
        <>
          <Text role="alert">Discard what you typed?</Text>
          <ButtonRow>
            <Button label="Keep editing" onPress={() => setIsLeaving(false)} />
            <Button label="Discard" kind="danger" onPress={onClose} />
          </ButtonRow>
        </>
      ) : (
        <Button label={submitLabel} kind="primary" onPress={submit} />
      )}
    </>
  );

  const isEdited = text.trim() !== initialText.trim();
  useUnloadWarning(isEdited);
  return { form, requestClose: isEdited ? () => setIsLeaving(true) : onClose };
}

export function PromptDialog({ title, ...options }: PromptOptions & { title: string }): ReactNode {
  const { form, requestClose } = usePrompt(options);
  return (
    <Dialog title={title} onClose={requestClose}>
      {form}
    </Dialog>
  );
}

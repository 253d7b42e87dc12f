import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { useAsyncAction } from '../../feedback/useAsyncAction';
import { AppText } from '../basic/AppText';
import { Button } from '../basic/Button';
import { FormTextField } from '../inputs/FormTextField';
import { Notice } from '../states/Notice';
import { Sheet, SheetBody } from './Sheet';

interface TextPromptSheetProps<Value> extends Pick<TextInputProps, 'inputMode' | 'defaultValue'> {
  title: string;
  message: string;
  label: string;
  hint?: string;
  schema: z.ZodType<Value, string | null | undefined>;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit(value: Value): Promise<void>;
  onClose(): void;
}

/** A sheet with one text field. It closes after a successful submission. */
export function TextPromptSheet<Value>(props: TextPromptSheetProps<Value>) {
  const {
    title,
    message,
    schema,
    submitLabel,
    isDestructive,
    defaultValue = '',
    onSubmit,
    onClose,
    ...fieldProps
  } = props;
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: defaultValue },
  });
  const submission = useAsyncAction(
    () => form.handleSubmit(({ text }) => onSubmit(text).then(onClose))(),
    { errorDisplay: 'inline' },
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <AppText color="secondaryText">{message}</AppText>
        <FormTextField
          autoFocus
          control={form.control}
          name="text"
          onSubmitEditing={() => submission.runAction()}
          {...fieldProps}
        />
        {submission.errorMessage ? <Notice tone="error" message={submission.errorMessage} /> : null}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isBusy={submission.isRunning}
          onPress={submission.runAction}
        />
      </SheetBody>
    </Sheet>
  );
}

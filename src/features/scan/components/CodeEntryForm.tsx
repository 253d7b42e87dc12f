import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { newMachineFieldsSchema } from '../../../domain/masterData/machine';
import { Button } from '../../../shared/components/basic/Button';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';

const codeEntrySchema = newMachineFieldsSchema.pick({ qrCode: true });

interface CodeEntryFormProps {
  autoFocus: boolean;
  onSubmit(text: string): void;
}

export function CodeEntryForm({ autoFocus, onSubmit }: CodeEntryFormProps) {
  const form = useForm({ resolver: zodResolver(codeEntrySchema), defaultValues: { qrCode: '' } });
  const submitForm = () => form.handleSubmit(({ qrCode }) => onSubmit(qrCode))();
  return (
    <>
      <FormTextField
        control={form.control}
        name="qrCode"
        label="Code or serial number"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        onSubmitEditing={submitForm}
      />
      <Button icon="magnify" label="Find machine" onPress={submitForm} />
    </>
  );
}

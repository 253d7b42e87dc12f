import { useController } from 'react-hook-form';
import { formatNumber } from '../../../domain/common/numberFormat';
import { MAX_REMARKS_LENGTH } from '../../../domain/reports/report';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { FieldError } from '../../../shared/components/inputs/Field';
import { InputBox } from '../../../shared/components/inputs/InputBox';
import { Section } from '../../../shared/components/layout/Section';
import type { DraftForm } from '../data/useDraftForm';

export function RemarksSection({ form }: { form: DraftForm }) {
  const { field, fieldState } = useController({ control: form.control, name: 'remarks' });
  return (
    <Section label="Remarks">
      <InputBox
        multiline
        aria-label="Remarks"
        placeholder="Anything the customer or the office should know"
        maxLength={MAX_REMARKS_LENGTH}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      {field.value.length > MAX_REMARKS_LENGTH / 2 && (
        <SecondaryText variant="caption" align="right">
          {`${formatNumber(field.value.length)} of ${formatNumber(MAX_REMARKS_LENGTH)} characters`}
        </SecondaryText>
      )}
    </Section>
  );
}

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_FAULT_NOTE_LENGTH } from '../../../domain/reports/report';
import { AppText } from '../../../shared/components/basic/AppText';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { SegmentedControl, type Segment } from '../../../shared/components/inputs/SegmentedControl';
import { Card } from '../../../shared/components/layout/Card';
import { Row } from '../../../shared/components/layout/Flex';
import { Section } from '../../../shared/components/layout/Section';
import type { DraftForm } from '../data/useDraftForm';

const RESULT_SEGMENTS: Segment<boolean>[] = [
  { value: true, label: 'OK', icon: 'check', tone: 'success' },
  { value: false, label: 'Fault', icon: 'alert-outline', tone: 'error' },
];

interface CheckControlProps {
  form: DraftForm;
  checkName: 'power' | 'lighting';
  label: string;
}

function CheckControl({ form, checkName, label }: CheckControlProps) {
  const { field } = useController({ control: form.control, name: `${checkName}Ok` });
  return (
    <>
      <Row justify="space-between">
        <AppText variant="heading">{label}</AppText>
        <SegmentedControl
          label={label}
          segments={RESULT_SEGMENTS}
          value={field.value}
          style={styles.result}
          onChange={field.onChange}
        />
      </Row>
      {!field.value && (
        <FormTextField
          multiline
          control={form.control}
          name={`${checkName}Note`}
          label={`${label} note`}
          placeholder="What is wrong?"
          maxLength={MAX_FAULT_NOTE_LENGTH}
        />
      )}
    </>
  );
}

export function TechnicalCheckSection({ form }: { form: DraftForm }) {
  return (
    <Section label="Technical check">
      <Card>
        <CheckControl form={form} checkName="power" label="Power supply" />
        <CheckControl form={form} checkName="lighting" label="Lighting" />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  result: { width: 168 },
});

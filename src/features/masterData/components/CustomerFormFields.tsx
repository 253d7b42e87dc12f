import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { customerFieldsSchema, type CustomerFields } from '../../../domain/masterData/customer';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { Column, Row } from '../../../shared/components/layout/Flex';

export function useCustomerForm(customer: Partial<CustomerFields> = {}) {
  return useForm({
    resolver: zodResolver(customerFieldsSchema),
    defaultValues: {
      name: customer.name ?? '',
      customerNumber: customer.customerNumber ?? '',
      street: customer.street ?? '',
      postcode: customer.postcode ?? '',
      city: customer.city ?? '',
      contactName: customer.contactName ?? '',
      contactPhone: customer.contactPhone ?? '',
    },
  });
}

/** The fields that both a technician and the office fill in. */
export function CustomerFormFields({
  control,
}: Pick<ReturnType<typeof useCustomerForm>, 'control'>) {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="The other fields are optional."
        autoCapitalize="words"
      />
      <FormTextField control={control} name="street" label="Street" autoCapitalize="words" />
      <Row gap="md" align="flex-start">
        <Column flex={2}>
          <FormTextField
            control={control}
            name="postcode"
            label="Postcode"
            autoCapitalize="characters"
          />
        </Column>
        <Column flex={3}>
          <FormTextField control={control} name="city" label="City" autoCapitalize="words" />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="contactName"
        label="Contact person"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="contactPhone" label="Contact phone" inputMode="tel" />
    </>
  );
}

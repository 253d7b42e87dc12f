import { zodResolver } from '@hookform/resolvers/zod';
import { doc, updateDoc } from 'firebase/firestore';
import { useForm } from 'react-hook-form';
import { assertOnline } from '../../../core/errors/assertOnline';
import { awaitWithTimeout } from '../../../core/errors/timeout';
import { SERVER_TIMEOUT_MS } from '../../../core/firebase/serverDocuments';
import { useServices } from '../../../core/services/servicesContext';
import { formatNumberInput } from '../../../domain/common/numberInput';
import {
  companyProfileSchema,
  priceInputSchema,
  type CompanyProfile,
} from '../../../domain/company/company';
import { FormSelectField } from '../../../shared/components/inputs/FormSelectField';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { ListCard } from '../../../shared/components/layout/Card';
import { FormPage } from '../../../shared/components/layout/FormPage';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { ActiveStatePill } from '../../masterData/components/ActiveStatePill';
import { useProfile } from '../../session/data/sessionContext';

/** Statements round to hundredths, so only currencies with two decimals are offered. */
const CURRENCY_NAMES = {
  EUR: 'Euro',
  CHF: 'Swiss franc',
  GBP: 'Pound sterling',
  USD: 'US dollar',
  AUD: 'Australian dollar',
  CAD: 'Canadian dollar',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PLN: 'Polish złoty',
  SEK: 'Swedish krona',
};

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

const settingsFormSchema = companyProfileSchema.extend({ hourlyRate: priceInputSchema });

export function SettingsScreen() {
  const { firebase, networkStatus } = useServices();
  const { company } = useProfile();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    values: {
      name: company.name,
      address: company.address ?? '',
      currency: company.currency,
      hourlyRate: formatNumberInput(company.hourlyRate),
    },
  });

  async function saveProfile(profile: CompanyProfile) {
    assertOnline(networkStatus);
    await awaitWithTimeout(
      updateDoc(doc(firebase.firestore, 'companies', company.id), profile),
      SERVER_TIMEOUT_MS,
    );
    showSnackbar('Settings saved');
  }

  return (
    <FormPage
      level="section"
      title="Settings"
      form={form}
      submitLabel="Save"
      onSubmit={saveProfile}
      contentBelowForm={
        <ListCard>
          <ListRow
            icon="card-account-details-star-outline"
            title="Subscription"
            subtitle="Managed by Brewslip"
            trailing={<ActiveStatePill active={company.subscriptionActive} />}
          />
        </ListCard>
      }
    >
      <FormTextField control={form.control} name="name" label="Company name" />
      <FormTextField
        multiline
        control={form.control}
        name="address"
        label="Address"
        hint="Printed on reports and statements."
      />
      <FormSelectField
        control={form.control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
      />
      <FormTextField
        control={form.control}
        name="hourlyRate"
        label="Hourly rate"
        inputMode="decimal"
        hint="Enter 0 if you don’t charge for time."
      />
    </FormPage>
  );
}

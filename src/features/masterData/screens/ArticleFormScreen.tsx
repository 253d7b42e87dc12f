import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatNumberInput } from '../../../domain/common/numberInput';
import { priceInputSchema } from '../../../domain/company/company';
import { articleFieldsSchema, type Article } from '../../../domain/masterData/article';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { useProfile } from '../../session/data/sessionContext';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { RecordFormPage } from '../components/RecordFormPage';
import { selectArticles } from '../data/masterDataSelectors';

const articleFormSchema = articleFieldsSchema.extend({ price: priceInputSchema });

function ArticleForm({ article }: { article?: Article }) {
  const { currency } = useProfile().company;
  const form = useForm({
    resolver: zodResolver(articleFormSchema),
    defaultValues: {
      name: article?.name ?? '',
      articleNumber: article?.articleNumber ?? '',
      unit: article?.unit ?? 'pcs',
      price: formatNumberInput(article?.price),
    },
  });
  return (
    <RecordFormPage entityType="articles" record={article} recordName={article?.name} form={form}>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormTextField
        control={form.control}
        name="unit"
        label="Unit"
        hint="Such as kg, l or pcs."
        autoCapitalize="none"
      />
      <FormTextField
        control={form.control}
        name="price"
        label={`Price per unit (${currency})`}
        inputMode="decimal"
        hint="Reports keep the price they were signed with."
      />
      <FormTextField
        control={form.control}
        name="articleNumber"
        label="Article number"
        hint="As in your accounting package."
      />
    </RecordFormPage>
  );
}

export function ArticleFormScreen({ route }: ScreenProps<'ArticleForm'>) {
  const articleId = route.params?.articleId;
  const article = useUserSelector(selectArticles).find(({ id }) => id === articleId);
  return articleId && !article ? (
    <MissingRecordPage entityName="Article" />
  ) : (
    <ArticleForm article={article} />
  );
}

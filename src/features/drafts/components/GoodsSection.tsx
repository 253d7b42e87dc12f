import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useUserSelector } from '../../../core/store/storeHooks';
import { joinNonEmpty } from '../../../domain/common/text';
import { createDraftDeliveryLine } from '../../../domain/drafts/createDraft';
import type { LastVisit } from '../../../domain/masterData/machine';
import { MAX_DELIVERY_LINE_COUNT } from '../../../domain/reports/report';
import { Button } from '../../../shared/components/basic/Button';
import { ListCard } from '../../../shared/components/layout/Card';
import { Row } from '../../../shared/components/layout/Flex';
import { Section } from '../../../shared/components/layout/Section';
import { OptionSheet } from '../../../shared/components/overlays/OptionSheet';
import { spacing } from '../../../shared/design/tokens';
import { selectArticles } from '../../masterData/data/masterDataSelectors';
import type { DraftForm } from '../data/useDraftForm';
import { DeliveryLineRow } from './DeliveryLineRow';

export function GoodsSection({
  form,
  lastVisit,
}: {
  form: DraftForm;
  lastVisit: LastVisit | null;
}) {
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'deliveryLines' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const availableArticles = useUserSelector(selectArticles).filter(
    article => article.active && !lines.some(line => line.articleId === article.id),
  );
  const repeatableLines = (lastVisit?.deliveryLines ?? [])
    .flatMap(({ articleId, quantity }) => {
      const article = availableArticles.find(({ id }) => id === articleId);
      return article ? createDraftDeliveryLine(article, quantity) : [];
    })
    .slice(0, MAX_DELIVERY_LINE_COUNT - lines.length);

  return (
    <Section label="Goods delivered">
      <ListCard>
        {lines.map((line, index) => (
          <DeliveryLineRow
            key={line.id}
            form={form}
            index={index}
            line={line}
            onRemove={() => remove(index)}
          />
        ))}
        <Row wrap justify="space-between" style={styles.actions}>
          <Button
            variant="link"
            icon="plus"
            label="Add article"
            isDisabled={lines.length >= MAX_DELIVERY_LINE_COUNT}
            onPress={() => setIsPickerOpen(true)}
          />
          {repeatableLines.length > 0 && (
            <Button
              variant="link"
              label="Same as last time"
              accessibilityLabel="Goods: same as last time"
              onPress={() => append(repeatableLines)}
            />
          )}
        </Row>
      </ListCard>
      {isPickerOpen && (
        <OptionSheet
          title="Add article"
          options={availableArticles.map(article => ({
            value: article,
            label: article.name,
            description: joinNonEmpty([article.articleNumber, article.unit]),
          }))}
          onClose={() => setIsPickerOpen(false)}
          onSelect={article => {
            setIsPickerOpen(false);
            append(createDraftDeliveryLine(article, 1));
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md },
});

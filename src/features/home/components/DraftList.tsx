import { useStackNavigation } from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { Draft } from '../../../domain/drafts/draft';
import { formatVisitStart } from '../../../domain/reports/reportText';
import { AppText } from '../../../shared/components/basic/AppText';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { ListCard } from '../../../shared/components/layout/Card';
import { Section } from '../../../shared/components/layout/Section';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { selectDrafts } from '../../drafts/data/draftsSlice';
import { useDeleteDraft } from '../../drafts/data/useDeleteDraft';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/design/tokens';

function DraftRow({ draft }: { draft: Draft }) {
  const navigation = useStackNavigation();
  const deleteDraft = useDeleteDraft(draft);
  const { subject, values, utcOffsetMinutes, correction } = draft;
  const startText = formatVisitStart({ startAt: values.startAt, utcOffsetMinutes }, useToday());
  return (
    <ListRow
      icon="pencil-outline"
      title={subject.customerName}
      subtitle={`${correction ? 'Correction' : subject.machineQr} · ${startText}`}
      trailing={
        <AppText variant="smallStrong" color="accent">
          Resume
        </AppText>
      }
      action={
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={`Delete draft for ${subject.customerName}`}
          style={styles.deleteButton}
          onPress={deleteDraft}
        />
      }
      onPress={() => navigation.navigate('ReportForm', { draftId: draft.id })}
    />
  );
}

export function DraftList() {
  const drafts = useUserSelector(selectDrafts);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section label="Drafts">
      <ListCard>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: -spacing.sm },
});

import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services/servicesContext';
import { joinNonEmpty } from '../../../domain/common/text';
import type { Draft, DraftValues } from '../../../domain/drafts/draft';
import { getAutomaticEndTime } from '../../../domain/drafts/visitTime';
import { formatDateTime } from '../../../domain/time/timeFormat';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { Icon } from '../../../shared/components/basic/Icon';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { PageScrollView, PageToolbar } from '../../../shared/components/layout/Page';
import { Notice } from '../../../shared/components/states/Notice';
import { useSectionScrolling } from '../../../shared/hooks/useSectionScrolling';
import { ActivitiesSection } from '../components/ActivitiesSection';
import { CounterSection } from '../components/CounterSection';
import { GoodsSection } from '../components/GoodsSection';
import { PhotosSection } from '../components/PhotosSection';
import { RemarksSection } from '../components/RemarksSection';
import { StepPage } from '../components/StepPage';
import { TechnicalCheckSection } from '../components/TechnicalCheckSection';
import { TimeSection } from '../components/TimeSection';
import { useDeleteDraft } from '../data/useDeleteDraft';
import { useDraftForm } from '../data/useDraftForm';
import { useDraftSnapshot } from '../data/useDraftSnapshot';

interface FormSection {
  fieldNames: (keyof DraftValues)[];
  content: ReactNode;
}

function FormIntroduction({
  draft,
  isResumedAfterPause,
}: {
  draft: Draft;
  isResumedAfterPause: boolean;
}) {
  const { subject, correction } = draft;
  return (
    <Column gap="sm">
      <Row>
        <Icon name="coffee-maker-outline" size={18} color="accent" />
        <SecondaryText numberOfLines={1}>
          {joinNonEmpty([subject.machineModel, subject.machineQr])}
        </SecondaryText>
      </Row>
      {correction && (
        <Notice
          tone="accent"
          icon="file-replace-outline"
          message={`This replaces report ${correction.correctedReportNumber} once both of you have signed again.`}
        />
      )}
      {isResumedAfterPause && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="Check the times"
          message={`This draft was started on ${formatDateTime(draft.values.startAt, draft.utcOffsetMinutes)}.`}
        />
      )}
    </Column>
  );
}

export function ReportFormScreen({ route }: ScreenProps<'ReportForm'>) {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const { draft, lastVisit } = useDraftSnapshot(route.params.draftId);
  const { form, hasSaveFailed, isResumedAfterPause } = useDraftForm(draft);
  const { scrollViewRef, createLayoutHandler, scrollToSection } = useSectionScrolling();
  const deleteDraft = useDeleteDraft(draft, navigation.goBack);
  const repeatableVisit = draft.correction ? null : lastVisit;

  const sections: FormSection[] = [
    {
      fieldNames: [],
      content: <FormIntroduction draft={draft} isResumedAfterPause={isResumedAfterPause} />,
    },
    {
      fieldNames: ['activities'],
      content: <ActivitiesSection form={form} lastVisit={repeatableVisit} />,
    },
    { fieldNames: ['powerNote', 'lightingNote'], content: <TechnicalCheckSection form={form} /> },
    {
      fieldNames: ['deliveryLines'],
      content: <GoodsSection form={form} lastVisit={repeatableVisit} />,
    },
    {
      fieldNames: ['counter'],
      content: <CounterSection form={form} counterPrev={draft.subject.counterPrev} />,
    },
    {
      fieldNames: ['endAt'],
      content: (
        <TimeSection
          form={form}
          utcOffsetMinutes={draft.utcOffsetMinutes}
          isResumedAfterPause={isResumedAfterPause}
        />
      ),
    },
    { fieldNames: ['remarks'], content: <RemarksSection form={form} /> },
    { fieldNames: ['photos'], content: <PhotosSection form={form} draftId={draft.id} /> },
  ];

  function openSignatures({ startAt, endAt }: DraftValues) {
    form.setValue('endAt', endAt ?? getAutomaticEndTime(startAt, clock.getTime()));
    navigation.navigate('Signatures', { draftId: draft.id });
  }

  function scrollToFirstError(errors: FieldErrors<DraftValues>) {
    scrollToSection(
      sections.findIndex(({ fieldNames }) => fieldNames.some(name => name in errors)),
    );
  }

  function submitForm() {
    Keyboard.dismiss();
    return form.handleSubmit(openSignatures, scrollToFirstError)();
  }

  return (
    <StepPage
      title={draft.subject.customerName}
      stepNumber={3}
      footer={
        <Button isExpanded label="Continue" trailingIcon="arrow-right" onPress={submitForm} />
      }
    >
      {hasSaveFailed && (
        <PageToolbar>
          <Notice
            tone="error"
            message="This draft couldn’t be saved. Free some space on this phone."
          />
        </PageToolbar>
      )}
      <PageScrollView ref={scrollViewRef}>
        {sections.map(({ content }, index) => (
          <View key={index} onLayout={createLayoutHandler(index)}>
            {content}
          </View>
        ))}
        <Button
          variant="link"
          icon="trash-can-outline"
          label="Delete draft"
          onPress={deleteDraft}
        />
      </PageScrollView>
    </StepPage>
  );
}

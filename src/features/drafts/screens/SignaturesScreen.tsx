import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { logFailure } from '../../../core/errors/logFailure';
import { UserFacingError } from '../../../core/errors/userMessage';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import type { SignaturePadHandle } from '../../../core/services/captureServices';
import { useUserDispatch } from '../../../core/store/storeHooks';
import { getSignedFields } from '../../../domain/drafts/sealDraft';
import { signOffSchema, type SignOff, type SignOffInput } from '../../../domain/drafts/signatures';
import { MAX_SIGNER_NAME_LENGTH } from '../../../domain/reports/report';
import { Button } from '../../../shared/components/basic/Button';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { PageScrollView } from '../../../shared/components/layout/Page';
import { Section } from '../../../shared/components/layout/Section';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { useSectionScrolling } from '../../../shared/hooks/useSectionScrolling';
import { ReportSlip } from '../../reports/components/ReportSlip';
import { useProfile } from '../../session/data/sessionContext';
import { SignatureField } from '../components/SignatureField';
import { SignerSuggestions } from '../components/SignerSuggestions';
import { StepPage } from '../components/StepPage';
import { finishDraft } from '../data/finishDraft';
import { useDraftSnapshot } from '../data/useDraftSnapshot';
import { useSystemBackConfirmation } from '../data/useSystemBackConfirmation';

const EMPTY_SIGN_OFF: SignOffInput = {
  customerSignerName: '',
  customerSignature: null,
  employeeSignature: null,
};

/** Signatures exist only on this screen, so going back to change a value discards both. */
export function SignaturesScreen({ route }: ScreenProps<'Signatures'>) {
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();
  const { user, company } = useProfile();
  const { draft } = useDraftSnapshot(route.params.draftId);
  const { scrollViewRef, createLayoutHandler, scrollToSection } = useSectionScrolling();
  const customerPadRef = useRef<SignaturePadHandle>(null);
  const employeePadRef = useRef<SignaturePadHandle>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useForm({
    resolver: zodResolver(signOffSchema),
    defaultValues: EMPTY_SIGN_OFF,
    shouldFocusError: false,
  });
  const signerName = useWatch({ control: form.control, name: 'customerSignerName' });

  useSystemBackConfirmation();

  async function submitSignOff(signOff: SignOff) {
    try {
      await dispatch(finishDraft(draft, signOff, { user, company }));
    } catch (error) {
      logFailure('finishDraft')(error);
      throw new UserFacingError(
        'The report couldn’t be saved. Free some space on this phone and tap Finish again.',
      );
    }
    navigation.popTo('TechnicianTabs', { screen: 'Home', params: { finishedReportId: draft.id } });
  }

  function scrollToFirstError(errors: FieldErrors<SignOffInput>) {
    scrollToSection(errors.customerSignerName || errors.customerSignature ? 1 : 2);
  }

  const finish = useAsyncAction(async () => {
    Keyboard.dismiss();
    form.setValue('customerSignature', (await customerPadRef.current?.readSignature()) ?? null);
    form.setValue('employeeSignature', (await employeePadRef.current?.readSignature()) ?? null);
    await form.handleSubmit(submitSignOff, scrollToFirstError)();
  });

  function getSignatureProps(name: 'customerSignature' | 'employeeSignature') {
    return {
      error: form.formState.errors[name]?.message,
      onDrawingChange(isStrokeActive: boolean) {
        setIsDrawing(isStrokeActive);
        // Removing the error changes the layout, which must not move during a stroke.
        if (!isStrokeActive) {
          form.clearErrors(name);
        }
      },
    };
  }

  return (
    <StepPage
      title="Signatures"
      stepNumber={4}
      footer={
        <Button
          isExpanded
          icon="lock-outline"
          label="Finish"
          isBusy={finish.isRunning}
          onPress={finish.runAction}
        />
      }
    >
      <PageScrollView
        ref={scrollViewRef}
        testID="signatures-scroll-view"
        scrollEnabled={!isDrawing}
      >
        <View onLayout={createLayoutHandler(0)}>
          <ReportSlip fields={getSignedFields(draft)} photoCount={draft.values.photos.length} />
        </View>
        <View onLayout={createLayoutHandler(1)}>
          <Section label="Customer">
            <FormTextField
              control={form.control}
              name="customerSignerName"
              label="Name of signer"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              maxLength={MAX_SIGNER_NAME_LENGTH}
            />
            {signerName === '' && (
              <SignerSuggestions
                customerId={draft.subject.customerId}
                onSelect={name =>
                  form.setValue('customerSignerName', name, { shouldValidate: true })
                }
              />
            )}
            <SignatureField
              padRef={customerPadRef}
              label="Customer signature"
              statement="I confirm the work and the time spent."
              {...getSignatureProps('customerSignature')}
            />
          </Section>
        </View>
        <Section label={`Employee · ${user.displayName}`}>
          <SignatureField
            padRef={employeePadRef}
            label="Employee signature"
            statement="I carried out the work as stated."
            {...getSignatureProps('employeeSignature')}
          />
        </Section>
      </PageScrollView>
    </StepPage>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useWindowSize } from '../../design/windowSize';
import { useConfirmation } from '../../feedback/ConfirmationProvider';
import { useAsyncAction } from '../../feedback/useAsyncAction';
import { Button } from '../basic/Button';
import { EnterKeyContext } from '../inputs/FormTextField';
import { Notice } from '../states/Notice';
import { Card } from './Card';
import { Column } from './Flex';
import { Page, PageScrollView } from './Page';
import type { PageHeaderProps } from './PageHeader';

interface FormPageProps<Values extends FieldValues, Output>
  extends PageHeaderProps, PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  onSubmit(output: Output): Promise<void>;
  /** Content below the form, such as a deactivation control. */
  contentBelowForm?: ReactNode;
}

/** A page for one form. It shows a failed save and asks before typed text is discarded. */
export function FormPage<Values extends FieldValues, Output>(props: FormPageProps<Values, Output>) {
  const { form, submitLabel, onSubmit, contentBelowForm, children, ...headerProps } = props;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { isWide, isDesktop } = useWindowSize();
  const { isDirty, errors } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);

  async function saveForm(output: Output) {
    isSavingRef.current = true;
    try {
      await onSubmit(output);
      form.reset(form.getValues());
    } finally {
      isSavingRef.current = false;
    }
  }

  const submission = useAsyncAction(() => form.handleSubmit(saveForm)(), {
    errorDisplay: 'inline',
  });

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavingRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  // The invalid field can be scrolled out of view.
  const failureMessage =
    Object.keys(errors).length > 0 ? 'Check the marked fields.' : submission.errorMessage;
  const submitControls = (
    <Column gap="sm" flex={isWide ? undefined : 1}>
      {failureMessage ? <Notice tone="error" message={failureMessage} /> : null}
      <Button
        isExpanded
        label={submitLabel}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
    </Column>
  );

  return (
    <Page hasMaxWidth {...headerProps} footer={!isWide && submitControls}>
      <PageScrollView>
        <Card>
          <Column gap="lg">
            <EnterKeyContext value={isDesktop ? submission.runAction : undefined}>
              {children}
            </EnterKeyContext>
            {isWide && submitControls}
          </Column>
        </Card>
        {contentBelowForm}
      </PageScrollView>
    </Page>
  );
}

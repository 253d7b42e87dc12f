import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useCallable } from '../../../core/firebase/useCallable';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services/servicesContext';
import { ROLE_NAMES, type User } from '../../../domain/company/user';
import {
  inviteUserRequestSchema,
  type InviteUserRequest,
  type UpdateUserRequest,
  type UserResponse,
} from '../../../domain/requests/userAdministration';
import { Button } from '../../../shared/components/basic/Button';
import { FormSelectField } from '../../../shared/components/inputs/FormSelectField';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { ListCard } from '../../../shared/components/layout/Card';
import { FormPage } from '../../../shared/components/layout/FormPage';
import { Page } from '../../../shared/components/layout/Page';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { NotFoundPage } from '../../../shared/components/states/NotFoundPage';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { ActivationCard } from '../../masterData/components/ActivationCard';
import { EmailField } from '../../session/components/EmailField';
import { sendPasswordEmail } from '../../session/data/sendPasswordEmail';
import { useCompanyUsers } from '../data/useCompanyUsers';

const ROLE_OPTIONS = [
  { value: 'technician', label: ROLE_NAMES.technician, description: 'Writes reports on the phone' },
  { value: 'manager', label: ROLE_NAMES.manager, description: 'Sees and manages everything' },
];

function useUserForm(user?: User) {
  const { email = '', displayName = '', role = 'technician' } = user ?? {};
  return useForm({
    resolver: zodResolver(inviteUserRequestSchema),
    defaultValues: { email, displayName, role },
  });
}

function NameAndRoleFields({ control }: Pick<ReturnType<typeof useUserForm>, 'control'>) {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="It appears on their reports."
        autoCapitalize="words"
      />
      <FormSelectField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
    </>
  );
}

function InvitationForm() {
  const navigation = useStackNavigation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const inviteUser = useCallable<InviteUserRequest, UserResponse>('inviteUser');
  const form = useUserForm();

  async function sendInvitation(request: InviteUserRequest) {
    await inviteUser(request);
    // The account exists now, so a failed e-mail must not look like a failed invitation.
    await sendPasswordEmail(services, request.email).then(
      () => showSnackbar(`Invitation sent to ${request.email}`),
      () =>
        showSnackbar(
          'The user was created, but the e-mail failed. Open the user and send it again.',
        ),
    );
    navigation.goBack();
  }

  return (
    <FormPage
      title="Invite user"
      form={form}
      submitLabel="Send invitation"
      onSubmit={sendInvitation}
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        hint="They get a link to choose their password."
      />
      <NameAndRoleFields control={form.control} />
    </FormPage>
  );
}

function UserEditForm({ user }: { user: User }) {
  const navigation = useStackNavigation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const updateUser = useCallable<UpdateUserRequest, UserResponse>('updateUser');
  const form = useUserForm(user);
  const resending = useAsyncAction(async () => {
    await sendPasswordEmail(services, user.email);
    showSnackbar(`Password link sent to ${user.email}`);
  });

  async function saveUser({ displayName, role }: InviteUserRequest) {
    await updateUser({ userId: user.id, displayName, role });
    showSnackbar('Saved');
    navigation.goBack();
  }

  return (
    <FormPage
      title="Edit user"
      form={form}
      submitLabel="Save"
      onSubmit={saveUser}
      contentBelowForm={
        <>
          <ListCard>
            <ListRow
              title="Password link"
              subtitle={user.email}
              action={
                <Button
                  variant="secondary"
                  label="Send again"
                  isBusy={resending.isRunning}
                  onPress={resending.runAction}
                />
              }
            />
          </ListCard>
          <ActivationCard
            name={user.displayName}
            active={user.active}
            consequence="They can’t use Brewslip. Their reports are kept."
            setActive={active => updateUser({ userId: user.id, active })}
          />
        </>
      }
    >
      <NameAndRoleFields control={form.control} />
    </FormPage>
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>) {
  const userId = route.params?.userId;
  const { users, ...query } = useCompanyUsers();
  if (!userId) {
    return <InvitationForm />;
  }
  if (!users) {
    return (
      <Page title="Edit user">
        <PageQueryFallback query={query} />
      </Page>
    );
  }
  const user = users.find(({ id }) => id === userId);
  return user ? <UserEditForm user={user} /> : <NotFoundPage entityName="User" />;
}

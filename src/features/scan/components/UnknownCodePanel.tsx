import { useStackNavigation } from '../../../core/navigation/routes';
import { newMachineFieldsSchema } from '../../../domain/masterData/machine';
import { Button } from '../../../shared/components/basic/Button';
import { Row } from '../../../shared/components/layout/Flex';
import { ListRowContent } from '../../../shared/components/lists/ListRow';
import { Notice } from '../../../shared/components/states/Notice';

export function UnknownCodePanel({
  code,
  customerId,
}: {
  code: string;
  customerId: string | undefined;
}) {
  const navigation = useStackNavigation();
  const qrCode = newMachineFieldsSchema.shape.qrCode.safeParse(code).data;
  if (!qrCode) {
    return (
      <Notice
        tone="warning"
        title="This isn’t a machine label"
        message="Its code is empty or longer than 500 characters."
      />
    );
  }
  return (
    <>
      <Row accessible aria-live="polite" gap="md">
        <ListRowContent
          icon="help-circle-outline"
          tone="warning"
          title="Unknown machine"
          subtitle={qrCode}
        />
      </Row>
      <Button
        icon="plus"
        label="Register machine"
        onPress={() =>
          customerId
            ? navigation.navigate('RegisterMachine', { qrCode, customerId })
            : navigation.navigate('CustomerPicker', { qrCode })
        }
      />
    </>
  );
}

import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { newMachineFieldsSchema } from '../../../domain/masterData/machine';
import type { MachineQuery } from '../../../domain/masterData/machineLookup';
import { Button } from '../../../shared/components/basic/Button';
import { Row } from '../../../shared/components/layout/Flex';
import { ListRowContent } from '../../../shared/components/lists/ListRow';
import { Notice } from '../../../shared/components/states/Notice';
import { selectIsMasterDataLoaded } from '../../masterData/data/masterDataSelectors';

interface UnknownCodePanelProps {
  query: MachineQuery;
  customerId: string | undefined;
}

export function UnknownCodePanel({ query, customerId }: UnknownCodePanelProps) {
  const isMasterDataLoaded = useUserSelector(selectIsMasterDataLoaded);
  const navigation = useStackNavigation();
  const qrCode = newMachineFieldsSchema.shape.qrCode.safeParse(query.text).data;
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
      {!isMasterDataLoaded && (
        <Notice
          tone="warning"
          message="Your company’s machines are not on this phone yet. Go online before you register one."
        />
      )}
      {query.isTyped && (
        <Notice
          tone="accent"
          message="Register it only if this is exactly the code on its label."
        />
      )}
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

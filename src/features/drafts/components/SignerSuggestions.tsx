import { useUserSelector } from '../../../core/store/storeHooks';
import { Chip } from '../../../shared/components/inputs/Chip';
import { Row } from '../../../shared/components/layout/Flex';
import {
  selectActiveMachinesByCustomerId,
  selectCustomersById,
} from '../../masterData/data/masterDataSelectors';

const MAX_SUGGESTION_COUNT = 2;

interface SignerSuggestionsProps {
  customerId: string;
  onSelect(name: string): void;
}

/** Offers the people who signed last at this customer, then the contact person. */
export function SignerSuggestions({ customerId, onSelect }: SignerSuggestionsProps) {
  const machines = useUserSelector(selectActiveMachinesByCustomerId).get(customerId) ?? [];
  const contactName = useUserSelector(selectCustomersById).get(customerId)?.contactName;
  const signerNames = [...machines]
    .sort((first, second) => (second.lastVisitAt ?? 0) - (first.lastVisitAt ?? 0))
    // A moved machine's last signer belongs to its previous customer.
    .flatMap(({ lastVisit }) =>
      lastVisit?.customerId === customerId ? lastVisit.customerSignerName : [],
    );
  const names = [...new Set(signerNames.concat(contactName ?? []))].slice(0, MAX_SUGGESTION_COUNT);
  if (names.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {names.map(name => (
        <Chip key={name} icon="account-outline" label={name} onPress={() => onSelect(name)} />
      ))}
    </Row>
  );
}

import { FilterChip } from '../../../shared/components/inputs/FilterChip';
import { toRecordOption } from '../../masterData/data/recordOptions';
import { useCompanyUsers } from '../data/useCompanyUsers';

interface TechnicianFilterChipProps {
  value: string | undefined;
  onChange(userId: string | undefined): void;
}

/** Lists managers last: one of them may have written reports in an earlier role. */
export function TechnicianFilterChip(props: TechnicianFilterChipProps) {
  const { users = [] } = useCompanyUsers();
  const orderedUsers = [
    ...users.filter(user => user.role === 'technician'),
    ...users.filter(user => user.role === 'manager'),
  ];
  return (
    <FilterChip
      label="Technician"
      allLabel="All technicians"
      options={orderedUsers.map(user => toRecordOption(user, user.displayName))}
      {...props}
    />
  );
}

import { createSearchKey, joinNonEmpty } from '../common/text';
import type { Customer } from '../masterData/customer';
import { InvalidRowError, quoteText } from './importErrors';
import { createRecordIndex, isSameValue } from './matchKey';
import type { CustomersById, FieldValue, FieldValues } from './recordValues';

export function joinNameAndPostcode(name?: FieldValue, postcode?: FieldValue): string {
  return `${name ?? ''}\0${postcode ?? ''}`;
}

/** Returns a function that finds customers by name, and by postcode unless that is undefined. */
export function createCustomerIndex(customers: readonly Customer[]) {
  const findByName = createRecordIndex(customers, customer => customer.name);
  const findByNameAndPostcode = createRecordIndex(customers, ({ name, postcode }) =>
    joinNameAndPostcode(name, postcode),
  );
  return (name?: FieldValue, postcode?: FieldValue): Customer[] =>
    postcode === undefined
      ? findByName(name)
      : findByNameAndPostcode(joinNameAndPostcode(name, postcode));
}

function describeReference({ customerName, customerNumber, customerPostcode }: FieldValues) {
  return joinNonEmpty(
    [
      customerName ? quoteText(String(customerName)) : null,
      customerNumber ? `number ${quoteText(String(customerNumber))}` : null,
      customerPostcode ? `postcode ${quoteText(String(customerPostcode))}` : null,
    ],
    ', ',
  );
}

/** Returns a function that resolves the customer columns of a machine's row to a customer id. */
export function createCustomerResolver(customersById: CustomersById) {
  const customers = [...customersById.values()];
  const findByNumber = createRecordIndex(customers, customer => customer.customerNumber);
  const findCustomers = createCustomerIndex(customers);
  const findByUnaccentedName = createRecordIndex(customers, customer =>
    createSearchKey(customer.name),
  );

  function findNamedCustomers({ customerName, customerPostcode }: FieldValues): Customer[] {
    const exactMatches = findCustomers(customerName, customerPostcode);
    if (exactMatches.length > 0) {
      return exactMatches;
    }
    // A missing accent, or a postcode that only one side has, does not contradict the name.
    return findByUnaccentedName(createSearchKey(String(customerName ?? ''))).filter(
      ({ postcode }) =>
        !customerPostcode || postcode === null || isSameValue(postcode, customerPostcode),
    );
  }

  function findCandidates(values: FieldValues): Customer[] {
    const { customerNumber } = values;
    const namedCustomers = findNamedCustomers(values);
    if (!customerNumber) {
      return namedCustomers;
    }
    // A "customerId" column is recognised as the customer number and can hold document ids.
    const identifiedCustomer = customersById.get(String(customerNumber));
    if (identifiedCustomer) {
      return [identifiedCustomer];
    }
    const numberedCustomers = findByNumber(customerNumber);
    if (numberedCustomers.length === 0) {
      return namedCustomers.filter(customer => customer.customerNumber === null);
    }
    // The branches of a chain can share one number.
    const branches = namedCustomers.filter(customer =>
      isSameValue(customer.customerNumber, customerNumber),
    );
    if (
      branches.length === 0 &&
      namedCustomers.length > 0 &&
      !numberedCustomers.some(customer => isSameValue(customer.name, values.customerName))
    ) {
      throw new InvalidRowError(
        `The name and the number belong to different customers: ${describeReference(values)}.`,
      );
    }
    return branches.length > 0 ? branches : numberedCustomers;
  }

  return function resolveCustomerId(values: FieldValues, currentCustomerId: string | null): string {
    if (!values.customerNumber && !values.customerName) {
      if (currentCustomerId === null) {
        throw new InvalidRowError('A new machine needs its customer’s name or number.');
      }
      return currentCustomerId;
    }
    const candidates = findCandidates(values);
    if (candidates.length === 0) {
      throw new InvalidRowError(
        `Unknown customer: ${describeReference(values)}. Check the spelling, or import your customers first.`,
      );
    }
    const currentCustomer = candidates.find(customer => customer.id === currentCustomerId);
    if (!currentCustomer && candidates.length > 1) {
      throw new InvalidRowError(
        `Ambiguous customer: ${candidates.length} customers match ${describeReference(values)}. Add the customer number or postcode.`,
      );
    }
    return (currentCustomer ?? candidates[0]).id;
  };
}

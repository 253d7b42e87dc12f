import { groupBy } from '../common/groupBy';
import { formatNumber } from '../common/numberFormat';
import type { EntityType, RecordByEntityType } from '../masterData/entityTypes';
import type { Machine } from '../masterData/machine';
import { MAX_COUNTER_VALUE } from '../reports/report';
import { createCustomerIndex, createCustomerResolver, joinNameAndPostcode } from './customerLookup';
import { InvalidRowError } from './importErrors';
import { IMPORT_FIELDS, type ImportFieldName } from './importFields';
import { createMatchKey, isSameValue, createRecordIndex } from './matchKey';
import type { CustomersById, FieldValues } from './recordValues';

const DEFAULT_UNIT = 'pcs';

/** How the rows of a file relate to the stored records of one entity type. */
export interface EntityRules<Type extends EntityType> {
  titleFieldName: ImportFieldName<Type>;
  /** Rows with equal `value` describe the same record. `label` names the key in messages. */
  getKey(values: FieldValues): { value: string; label: string };
  findRecords(values: FieldValues): RecordByEntityType[Type][];
  /** Returns the document fields that the row sets. `record` is null for a new record. */
  getDocumentFields(values: FieldValues, record: RecordByEntityType[Type] | null): FieldValues;
}

interface RuleInput<Type extends EntityType> {
  storedRecords: readonly RecordByEntityType[Type][];
  customersById: CustomersById;
  rows: readonly FieldValues[];
}

/** Excel drops the leading zero of a postcode. Branches that share a number differ by more than that. */
function isProbableDuplicate(
  { customerNumber, postcode }: FieldValues,
  customer: RecordByEntityType['customers'],
): boolean {
  const hasSameNumber =
    Boolean(customerNumber) && isSameValue(customer.customerNumber, customerNumber);
  return (
    hasSameNumber &&
    (!postcode || !customer.postcode || Number(postcode) === Number(customer.postcode))
  );
}

function createCustomerRules({ storedRecords }: RuleInput<'customers'>): EntityRules<'customers'> {
  const findCustomers = createCustomerIndex(storedRecords);
  return {
    titleFieldName: 'name',
    getKey: ({ name, postcode }) => ({
      value: createMatchKey(joinNameAndPostcode(name, postcode)),
      label: postcode === undefined ? 'name' : 'name and postcode',
    }),
    findRecords: ({ name, postcode }) => findCustomers(name, postcode),
    getDocumentFields(values, record) {
      if (
        !record &&
        findCustomers(values.name).some(customer => isProbableDuplicate(values, customer))
      ) {
        throw new InvalidRowError(
          'A customer with this name and number exists, with the postcode missing or written differently. Make the postcodes equal.',
        );
      }
      return values;
    },
  };
}

function getCounterFields({ lastCounter }: FieldValues, machine: Machine | null): FieldValues {
  // Once a machine has a visit, its reports determine the reading.
  if (lastCounter === undefined || (machine !== null && machine.lastVisitAt !== null)) {
    return {};
  }
  const reading = Number(lastCounter ?? 0);
  if (!Number.isInteger(reading) || reading < 0 || reading > MAX_COUNTER_VALUE) {
    throw new InvalidRowError(
      `${IMPORT_FIELDS.machines.lastCounter.label}: Enter a whole number from 0 to ${formatNumber(MAX_COUNTER_VALUE)}.`,
    );
  }
  return lastCounter === machine?.lastCounter ? {} : { openingCounter: lastCounter, lastCounter };
}

function createMachineRules(input: RuleInput<'machines'>): EntityRules<'machines'> {
  const machinesByCode = groupBy(input.storedRecords, machine => machine.qrCode);
  const resolveCustomerId = createCustomerResolver(input.customersById);
  // A scanner distinguishes letter case, so codes are compared exactly.
  const getCode = ({ qrCode }: FieldValues) => String(qrCode ?? '');
  return {
    titleFieldName: 'qrCode',
    getKey: values => ({ value: getCode(values), label: 'QR code' }),
    findRecords: values => machinesByCode.get(getCode(values)) ?? [],
    getDocumentFields: (values, machine) => ({
      ...values,
      customerId: resolveCustomerId(values, machine?.customerId ?? null),
      lastCounter: machine?.lastCounter ?? null,
      ...getCounterFields(values, machine),
    }),
  };
}

function createArticleRules(input: RuleInput<'articles'>): EntityRules<'articles'> {
  const findByNumber = createRecordIndex(input.storedRecords, article => article.articleNumber);
  const findByName = createRecordIndex(input.storedRecords, article => article.name);
  const findRowsByNumber = createRecordIndex(input.rows, row => row.articleNumber ?? null);
  return {
    titleFieldName: 'name',
    getKey: ({ articleNumber, name }) =>
      articleNumber
        ? { value: `number:${createMatchKey(articleNumber)}`, label: 'article number' }
        : { value: `name:${createMatchKey(name)}`, label: 'name' },
    findRecords({ articleNumber, name }) {
      if (!articleNumber) {
        // An article whose number is in the file belongs to the row with that number.
        return findByName(name).filter(
          article => !article.articleNumber || findRowsByNumber(article.articleNumber).length === 0,
        );
      }
      const numberedArticles = findByNumber(articleNumber);
      return numberedArticles.length > 0
        ? numberedArticles
        : findByName(name).filter(article => !article.articleNumber);
    },
    getDocumentFields: (values, article) => ({
      ...values,
      name: values.name ?? article?.name ?? null,
      articleNumber: values.articleNumber ?? article?.articleNumber ?? null,
      unit: values.unit ?? article?.unit ?? DEFAULT_UNIT,
    }),
  };
}

function createActivityTypeRules(input: RuleInput<'activityTypes'>): EntityRules<'activityTypes'> {
  const findByLabel = createRecordIndex(input.storedRecords, activityType => activityType.label);
  return {
    titleFieldName: 'label',
    getKey: ({ label }) => ({ value: createMatchKey(label), label: 'name' }),
    findRecords: ({ label }) => findByLabel(label),
    getDocumentFields: values => values,
  };
}

export const RULE_FACTORIES: {
  [Type in EntityType]: (input: RuleInput<Type>) => EntityRules<Type>;
} = {
  customers: createCustomerRules,
  machines: createMachineRules,
  articles: createArticleRules,
  activityTypes: createActivityTypeRules,
};

import { StyleSheet, View } from 'react-native';
import type {
  ColumnMapping,
  ImportMasterDataResponse,
} from '../../../domain/requests/importMasterData';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { SelectField } from '../../../shared/components/inputs/SelectField';
import { Card } from '../../../shared/components/layout/Card';
import { Row } from '../../../shared/components/layout/Flex';
import type { Option } from '../../../shared/components/overlays/OptionSheet';
import { Notice } from '../../../shared/components/states/Notice';
import { useWindowSize } from '../../../shared/design/windowSize';

interface ColumnMappingCardProps {
  response: ImportMasterDataResponse;
  onChange(columnMapping: ColumnMapping): void;
}

export function ColumnMappingCard({
  response: { columns, fields, columnMapping, missingFields },
  onChange,
}: ColumnMappingCardProps) {
  const { isWide, isNarrow } = useWindowSize();
  const options: Option<number | null>[] = [
    { value: null, label: 'No column' },
    ...columns.map(column => ({
      value: column.index,
      label: column.header,
      description: column.sampleValues.join(', '),
    })),
  ];
  const unusedHeaders = columns
    .filter(column => !Object.values(columnMapping).includes(column.index))
    .map(column => column.header);

  function mapField(fieldName: string, columnIndex: number | null) {
    const otherEntries = Object.entries(columnMapping).filter(([name]) => name !== fieldName);
    onChange(
      Object.fromEntries(
        columnIndex === null ? otherEntries : [...otherEntries, [fieldName, columnIndex]],
      ),
    );
  }

  return (
    <Card title="Columns in your file">
      <Row wrap gap="md" align="flex-start">
        {fields.map(({ name, label }) => (
          <View
            key={name}
            style={[styles.halfField, isWide && styles.thirdField, isNarrow && styles.fullField]}
          >
            <SelectField
              label={label}
              options={options}
              value={columnMapping[name] ?? null}
              error={
                missingFields.some(field => field.name === name) ? 'Choose a column' : undefined
              }
              onChange={columnIndex => mapField(name, columnIndex)}
            />
          </View>
        ))}
      </Row>
      {missingFields.some(field => field.name === 'qrCode') && (
        <Notice
          tone="accent"
          message="No QR codes yet? Choose the serial number column, and Brewslip prints labels from it."
        />
      )}
      {unusedHeaders.length > 0 && (
        <SecondaryText>{`Not used: ${unusedHeaders.join(', ')}`}</SecondaryText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fullField: { width: '100%' },
  halfField: { width: '47.5%' },
  thirdField: { width: '32%' },
});

import { View } from 'react-native';
import { formatNumber, formatQuantity } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import type { SignedFields } from '../../../domain/drafts/sealDraft';
import {
  formatCheckResult,
  formatUnitsSold,
  formatVisitTime,
} from '../../../domain/reports/reportText';
import { getVisitDate } from '../../../domain/time/localTime';
import { formatDate } from '../../../domain/time/timeFormat';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Card, InsetPanel } from '../../../shared/components/layout/Card';
import { Column } from '../../../shared/components/layout/Flex';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { createStyleHook } from '../../../shared/design/palette';

/** Everything that the customer signs, laid out like a paper slip. */
export function ReportSlip({
  fields,
  photoCount = 0,
}: {
  fields: SignedFields;
  photoCount?: number;
}) {
  const styles = useStyles();
  const { powerOk, lightingOk, counterPrev, machineSerial } = fields;
  return (
    <Card>
      <Column>
        <AppText variant="title">{fields.customerName}</AppText>
        {fields.customerAddress ? <SecondaryText>{fields.customerAddress}</SecondaryText> : null}
        <SecondaryText>
          {joinNonEmpty([
            fields.machineModel,
            fields.machineQr,
            machineSerial && `S/N ${machineSerial}`,
          ])}
        </SecondaryText>
      </Column>
      {/* iOS draws a dashed border only when all four sides have one, so three sides are clipped. */}
      <View style={styles.separatorClip}>
        <View style={styles.separator} />
      </View>
      <Column gap="sm">
        <KeyValueRow label="Date" value={formatDate(getVisitDate(fields))} />
        <KeyValueRow label="Time" value={formatVisitTime(fields)} />
        <KeyValueRow label="Work done" value={fields.activityLabels.join(', ')} />
        <KeyValueRow
          label="Power supply"
          value={formatCheckResult(powerOk, fields.powerNote)}
          color={powerOk ? 'text' : 'error'}
        />
        <KeyValueRow
          label="Lighting"
          value={formatCheckResult(lightingOk, fields.lightingNote)}
          color={lightingOk ? 'text' : 'error'}
        />
        {fields.deliveryLines.map((line, index) => (
          <KeyValueRow key={index} label={line.articleName} value={formatQuantity(line)} />
        ))}
        <KeyValueRow
          label="Counter"
          value={joinNonEmpty(
            [
              counterPrev === null ? null : formatNumber(counterPrev),
              formatNumber(fields.counterNow),
            ],
            ' → ',
          )}
        />
        <KeyValueRow label="Units sold" value={formatUnitsSold(fields)} />
        <KeyValueRow label="Photos" value={photoCount > 0 ? String(photoCount) : null} />
      </Column>
      {fields.remarks ? (
        <InsetPanel>
          <AppText variant="overline" color="secondaryText">
            Remarks
          </AppText>
          <AppText selectable variant="small">
            {fields.remarks}
          </AppText>
        </InsetPanel>
      ) : null}
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  separatorClip: { height: 1, overflow: 'hidden' },
  separator: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: palette.inputBorder },
}));

import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../core/navigation/routes';
import { formatCount } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import { formatVisitInterval, type PlannedVisit } from '../../../domain/planning/visitPlan';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { SelectionCheckbox } from '../../../shared/components/lists/SelectionCheckbox';
import type { Selection } from '../../../shared/components/lists/useSelection';
import { useWindowSize } from '../../../shared/design/windowSize';
import { DuePill } from './DuePill';

interface PlannedVisitRowProps {
  visit: PlannedVisit;
  assigneeName: string | undefined;
  selection: Selection;
}

export function PlannedVisitRow({
  visit,
  assigneeName = 'Anyone',
  selection,
}: PlannedVisitRowProps) {
  const navigation = useStackNavigation();
  const { isLarge } = useWindowSize();
  const { machine } = visit;
  const salesText =
    machine.unitsSoldPerDay === null
      ? null
      : `${formatCount(Math.round(machine.unitsSoldPerDay), 'unit')} a day`;
  const facts = [formatVisitInterval(machine), salesText, assigneeName];

  const factColumns = (
    <Row>
      {facts.map((fact, index) => (
        <SecondaryText key={index} color="text" numberOfLines={1} style={styles.fact}>
          {fact ?? '–'}
        </SecondaryText>
      ))}
      <Row justify="flex-end" style={styles.status}>
        <DuePill visit={visit} />
      </Row>
    </Row>
  );

  return (
    <View style={styles.row}>
      <SelectionCheckbox
        label={`Select ${machine.qrCode}`}
        ids={[machine.id]}
        selection={selection}
      />
      <Column flex={1}>
        <ListRow
          isTitleMultiline
          title={machine.qrCode}
          subtitle={joinNonEmpty([machine.model, machine.location])}
          detail={isLarge ? null : joinNonEmpty(facts)}
          badge={!isLarge && <DuePill visit={visit} />}
          trailing={isLarge && factColumns}
          onPress={() => navigation.navigate('Machine', { machineId: machine.id })}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fact: { width: 156 },
  status: { width: 124 },
});

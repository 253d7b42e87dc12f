import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowSize } from '../../design/windowSize';
import { AppText, SecondaryText } from '../basic/AppText';
import { IconTile, type IconName } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

export interface KeyFigure {
  label: string;
  value: string;
  icon: IconName;
  note?: ReactNode;
  onPress?(): void;
}

function KeyFigureCard({ label, value, icon, note, onPress }: KeyFigure) {
  const { isWide, isLarge } = useWindowSize();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={isWide ? styles.wideFigure : styles.phoneFigure} onPress={onPress}>
      <Card style={styles.card}>
        <Column gap="xs">
          <Row justify="space-between">
            <AppText variant="overline" color="secondaryText">
              {label}
            </AppText>
            {isLarge && <IconTile name={icon} />}
          </Row>
          <AppText variant={isLarge ? 'figure' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          {note ? <SecondaryText variant="caption">{note}</SecondaryText> : null}
        </Column>
      </Card>
    </Container>
  );
}

/** One row of figures on wide screens and two per row on a phone. */
export function KeyFigures({ figures }: { figures: KeyFigure[] }) {
  return (
    <Row wrap gap={useWindowSize().isWide ? 'lg' : 'sm'} align="stretch">
      {figures.map(figure => (
        <KeyFigureCard key={figure.label} {...figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wideFigure: { flex: 1 },
  phoneFigure: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
});

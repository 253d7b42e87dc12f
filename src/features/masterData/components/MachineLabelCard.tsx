import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { logFailure } from '../../../core/errors/logFailure';
import type { Machine } from '../../../domain/masterData/machine';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { cornerRadius, lightPalette } from '../../../shared/design/tokens';
import { useProfile } from '../../session/data/sessionContext';
import { useLabelPrinting } from '../data/useLabelPrinting';

export function MachineLabelCard({ machine }: { machine: Machine }) {
  const printing = useLabelPrinting();
  const { company } = useProfile();
  return (
    <Card
      title="Label"
      action={
        <Button
          variant="link"
          icon="printer-outline"
          label="Print label"
          isBusy={printing.isRunning}
          onPress={() => printing.runAction([machine])}
        />
      }
    >
      <Row gap="lg">
        <View accessible role="img" aria-label={`QR code of ${machine.qrCode}`} style={styles.code}>
          <QRCode
            value={machine.qrCode}
            size={120}
            quietZone={20}
            color={lightPalette.ink}
            onError={logFailure('Rendering a QR code')}
          />
        </View>
        <Column flex={1}>
          <SecondaryText numberOfLines={2}>{company.name}</SecondaryText>
          <AppText variant="title" numberOfLines={3}>
            {machine.qrCode}
          </AppText>
          {machine.model !== null && (
            <SecondaryText numberOfLines={2}>{machine.model}</SecondaryText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: lightPalette.divider,
    borderRadius: cornerRadius.card,
  },
});

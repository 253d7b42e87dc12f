import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../domain/reports/report';
import { formatDateTime } from '../../../domain/time/timeFormat';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { Section } from '../../../shared/components/layout/Section';
import { MediaImage } from '../../../shared/components/media/MediaImage';
import { PhotoGallery } from '../../../shared/components/media/PhotoGallery';
import { cornerRadius, lightPalette } from '../../../shared/design/tokens';

function SignatureCard({
  path,
  signerName,
  party,
}: {
  path: string;
  signerName: string;
  party: string;
}) {
  return (
    <Card style={styles.signatureCard}>
      <View style={styles.signature}>
        <MediaImage path={path} label={`${party} signature`} resizeMode="contain" />
      </View>
      <Column>
        <AppText variant="smallStrong">{signerName}</AppText>
        <SecondaryText>{party}</SecondaryText>
      </Column>
    </Card>
  );
}

/** The photos, signatures, time stamps and hash of a sealed report. */
export function ReportEvidence({ report }: { report: Report }) {
  const { serverCreatedAt, utcOffsetMinutes, photoPaths } = report;
  return (
    <>
      {photoPaths.length > 0 && (
        <Section label={`Photos · ${photoPaths.length}`}>
          <PhotoGallery paths={photoPaths} />
        </Section>
      )}
      <Section label="Signatures">
        <Row align="stretch">
          <SignatureCard
            path={report.customerSignaturePath}
            signerName={report.customerSignerName}
            party="Customer"
          />
          <SignatureCard
            path={report.employeeSignaturePath}
            signerName={report.userName}
            party="Employee"
          />
        </Row>
      </Section>
      <Section label="Record">
        <Card>
          <KeyValueRow label="Company" value={report.companyName} />
          <KeyValueRow
            label="Created on phone"
            value={formatDateTime(report.deviceCreatedAt, utcOffsetMinutes)}
          />
          <KeyValueRow
            label="Received by server"
            value={
              serverCreatedAt === null
                ? 'Not yet'
                : formatDateTime(serverCreatedAt, utcOffsetMinutes)
            }
          />
          <Column gap="xs">
            <SecondaryText>Seal (SHA-256)</SecondaryText>
            <AppText selectable variant="caption">
              {report.contentHash}
            </AppText>
          </Column>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  signatureCard: { flex: 1 },
  signature: {
    height: 72,
    overflow: 'hidden',
    backgroundColor: lightPalette.paper,
    borderRadius: cornerRadius.button,
  },
});

import { useEffect, useState } from 'react';
import { logFailure } from '../../../core/errors/logFailure';
import { useServices } from '../../../core/services/servicesContext';
import type { RecordOwner } from '../../../core/storage/recordStore';
import { formatCount } from '../../../domain/common/numberFormat';
import { Notice } from '../../../shared/components/states/Notice';
import { getOutboxStore, listReports } from '../../outbox/data/outboxStorage';

/** Tells a user who cannot enter the app that their pending reports are not lost. */
export function PendingReportsNotice({ companyId, userId }: RecordOwner) {
  const services = useServices();
  const [reportCount, setReportCount] = useState(0);

  useEffect(() => {
    getOutboxStore({ services, owner: { companyId, userId } })
      .loadRecords()
      .then(
        ({ records }) => setReportCount(listReports(records).length),
        logFailure('Counting pending reports'),
      );
  }, [services, companyId, userId]);

  if (reportCount === 0) {
    return null;
  }
  const subject = formatCount(reportCount, 'signed report is', 'signed reports are');
  return (
    <Notice
      tone="success"
      icon="content-save-check-outline"
      message={`${subject} kept on this phone and will upload once you are back in.`}
    />
  );
}

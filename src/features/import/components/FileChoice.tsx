import { useStackNavigation } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services/servicesContext';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatNumber } from '../../../domain/common/numberFormat';
import { buildImportTemplate } from '../../../domain/export/masterDataTables';
import type { EntityType } from '../../../domain/masterData/entityTypes';
import {
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../../domain/requests/importMasterData';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { Card } from '../../../shared/components/layout/Card';
import { Row } from '../../../shared/components/layout/Flex';
import { PageScrollView } from '../../../shared/components/layout/Page';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { Notice } from '../../../shared/components/states/Notice';
import { shareTables, type SpreadsheetFormat } from '../../../shared/export/shareTables';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import {
  selectCustomersById,
  selectIsMasterDataLoaded,
} from '../../masterData/data/masterDataSelectors';
import type { MasterDataImport } from '../data/useMasterDataImport';

const LIMITS_TEXT = `Excel or CSV, up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows and ${MAX_IMPORT_FILE_MEGABYTES} MB.`;

export function FileChoice({
  entityType,
  importer,
}: {
  entityType: EntityType;
  importer: MasterDataImport;
}) {
  const navigation = useStackNavigation();
  const services = useServices();
  const hasNoCustomers = useUserSelector(
    state => selectIsMasterDataLoaded(state) && selectCustomersById(state).size === 0,
  );
  const template = buildImportTemplate(entityType);
  const { runAction: shareTemplate } = useAsyncAction((format: SpreadsheetFormat) =>
    shareTables(services, `${entityType}-template`, format, [template]),
  );

  return (
    <PageScrollView>
      {entityType === 'machines' && hasNoCustomers && (
        <Notice
          tone="warning"
          title="Customers come first"
          message="Each machine names a customer that Brewslip already knows."
        >
          <Button
            variant="secondary"
            label="Import customers"
            onPress={() => navigation.replace('Import', { entityType: 'customers' })}
          />
        </Notice>
      )}
      <Card>
        <MessagePanel
          icon="tray-arrow-up"
          title="Choose your list"
          message={`${LIMITS_TEXT} You see a preview before anything changes.`}
        >
          <Button
            icon="folder-open-outline"
            label="Choose file"
            isBusy={importer.isRunning}
            onPress={importer.chooseFile}
          />
        </MessagePanel>
      </Card>
      <Card title="Columns">
        <SecondaryText>{`${template.columns.map(column => column.header).join(', ')}. The usual English and German headers are recognised, in any order.`}</SecondaryText>
        <Row wrap>
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            isExpanded
            label="Excel template"
            onPress={() => shareTemplate('xlsx')}
          />
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            isExpanded
            label="CSV template"
            onPress={() => shareTemplate('csv')}
          />
        </Row>
      </Card>
    </PageScrollView>
  );
}

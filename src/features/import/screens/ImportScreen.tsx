import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { formatCount } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import { ENTITY_TYPES } from '../../../domain/masterData/entityTypes';
import { Button } from '../../../shared/components/basic/Button';
import { Page, PageToolbar } from '../../../shared/components/layout/Page';
import { Notice } from '../../../shared/components/states/Notice';
import { ENTITY_PRESENTATIONS } from '../../masterData/components/entityPresentations';
import { FileChoice } from '../components/FileChoice';
import { ImportPreview } from '../components/ImportPreview';
import { ImportResult } from '../components/ImportResult';
import {
  useMasterDataImport,
  type ImportRun,
  type MasterDataImport,
} from '../data/useMasterDataImport';

function PreviewButtons({ run, importer }: { run: ImportRun; importer: MasterDataImport }) {
  const rowCount = run.response.createdCount + run.response.updatedCount;
  return (
    <>
      <Button
        variant="secondary"
        label="Other file"
        isDisabled={importer.isRunning}
        onPress={importer.chooseFile}
      />
      <Button
        isExpanded
        label={rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Nothing to import'}
        isDisabled={rowCount === 0}
        isBusy={importer.isRunning}
        onPress={() => importer.confirmImport(run)}
      />
    </>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const navigation = useStackNavigation();
  const entityType = ENTITY_TYPES.find(type => type === route.params.entityType) ?? 'customers';
  const importer = useMasterDataImport(entityType);
  const { run, errorMessage } = importer;

  return (
    <Page
      hasMaxWidth
      title={`Import ${ENTITY_PRESENTATIONS[entityType].title.toLowerCase()}`}
      subtitle={run && joinNonEmpty([run.file.fileName, run.response.sheetName])}
      footer={
        run &&
        (run.isPreview ? (
          <PreviewButtons run={run} importer={importer} />
        ) : (
          <Button isExpanded label="Done" onPress={navigation.goBack} />
        ))
      }
    >
      {errorMessage ? (
        <PageToolbar>
          <Notice tone="error" message={errorMessage} />
        </PageToolbar>
      ) : null}
      {!run && <FileChoice entityType={entityType} importer={importer} />}
      {run?.isPreview && <ImportPreview run={run} importer={importer} />}
      {run && !run.isPreview && <ImportResult entityType={entityType} response={run.response} />}
    </Page>
  );
}

import { useRef, useState } from 'react';
import { useServices } from '../../core/services/servicesContext';
import type { ExportTable } from '../../domain/export/exportTable';
import { Button } from '../components/basic/Button';
import { IconButton } from '../components/basic/IconButton';
import { Row } from '../components/layout/Flex';
import { Sheet, SheetBody } from '../components/overlays/Sheet';
import { LabelledProgress, type Progress } from '../components/states/LabelledProgress';
import { useWindowSize } from '../design/windowSize';
import { useAsyncAction } from '../feedback/useAsyncAction';
import { shareTables, type SpreadsheetFormat } from './shareTables';

export interface ExportTask {
  signal: AbortSignal;
  reportProgress(progress: Progress): void;
}

interface ExportButtonsProps {
  baseName: string;
  isDisabled?: boolean;
  /** Makes Excel the page's primary button. */
  isPrimary?: boolean;
  buildTables(task: ExportTask): ExportTable[] | Promise<ExportTable[]>;
}

/** CSV and Excel buttons for a page header. Below desktop width they are in a sheet. */
export function ExportButtons({
  baseName,
  isDisabled,
  isPrimary,
  buildTables,
}: ExportButtonsProps) {
  const services = useServices();
  const { isDesktop } = useWindowSize();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [activeFormat, setActiveFormat] = useState<SpreadsheetFormat | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  function closeSheet() {
    controllerRef.current?.abort();
    setIsSheetOpen(false);
    setProgress(null);
  }

  const { runAction: exportTables, isRunning } = useAsyncAction(
    async (format: SpreadsheetFormat) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setActiveFormat(format);
      try {
        const tables = await buildTables({
          signal,
          reportProgress: value => setProgress(signal.aborted ? null : value),
        });
        if (!signal.aborted) {
          // The sheet stays open, because iOS cannot present the share sheet during a dismissal.
          await shareTables(services, baseName, format, tables);
        }
      } finally {
        closeSheet();
      }
    },
  );

  function renderButton(format: SpreadsheetFormat, label: string) {
    return (
      <Button
        icon="tray-arrow-down"
        label={label}
        variant={format === 'xlsx' && (isPrimary || !isDesktop) ? 'primary' : 'secondary'}
        isExpanded={!isDesktop}
        isDisabled={isDisabled}
        isBusy={isRunning && activeFormat === format}
        onPress={() => exportTables(format)}
      />
    );
  }

  const buttons = (
    <Row>
      {renderButton('csv', 'CSV')}
      {renderButton('xlsx', 'Excel')}
    </Row>
  );
  return (
    <>
      {isDesktop ? (
        buttons
      ) : (
        <IconButton
          icon="tray-arrow-down"
          label="Export"
          disabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {(isSheetOpen || progress) && (
        <Sheet title="Export" onClose={closeSheet}>
          <SheetBody>{progress ? <LabelledProgress {...progress} /> : buttons}</SheetBody>
        </Sheet>
      )}
    </>
  );
}

import { randomUUID } from 'node:crypto';
import { CachesDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { getUserMessage } from '../../errors/userMessage';
import { createNativePdfExporter } from './nativePdfExporter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../dev/fakes/fakeNativeFileSystem'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.useFakeTimers();

const REPORT = { baseName: 'report-270108', html: '<p>Report</p>' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
    const filePath = `${CachesDirectoryPath}/${randomUUID()}.pdf`;
    await writeFile(filePath, `%PDF ${html}`);
    return { filePath };
  });
});

it('shares the converted file under its base name', async () => {
  await createNativePdfExporter().exportPdf(REPORT);

  const [{ url = '' }] = jest.mocked(Share.open).mock.calls[0];
  expect(url).toMatch(/\/report-270108\.pdf$/);
  expect(await readFile(url)).toBe('%PDF <p>Report</p>');
});

it('reports a conversion that never settles as a PDF problem', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));

  const message = createNativePdfExporter().exportPdf(REPORT).catch(getUserMessage);
  await jest.runAllTimersAsync();

  expect(await message).toBe('The PDF took too long to create. Please try again.');
});

it('runs one conversion at a time', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
  const exporter = createNativePdfExporter();

  void Promise.allSettled([exporter.exportPdf(REPORT), exporter.exportPdf(REPORT)]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

it('exports again after a failed conversion', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('conversion failed'));
  const exporter = createNativePdfExporter();
  await expect(exporter.exportPdf(REPORT)).rejects.toThrow('conversion failed');

  await exporter.exportPdf(REPORT);

  expect(Share.open).toHaveBeenCalledTimes(1);
});

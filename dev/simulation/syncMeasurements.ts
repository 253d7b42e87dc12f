import { randomBytes } from 'node:crypto';
import { monitorEventLoopDelay } from 'node:perf_hooks';
import { setTimeout as delay } from 'node:timers/promises';
import type { DraftTarget } from '../../src/domain/drafts/createDraft';
import { getMediaContentType, listMediaPaths } from '../../src/domain/reports/mediaPaths';
import { MAX_PHOTO_COUNT, type Report } from '../../src/domain/reports/report';
import { MINUTE_MS } from '../../src/domain/time/localTime';
import { markFileUploaded } from '../../src/features/outbox/data/outboxSlice';
import { uploadReport } from '../../src/features/outbox/data/uploadReport';
import type { EmulatorSuite } from '../emulatorSuites';
import { createJpegBase64 } from '../fakes/fakeImages';
import { runWithCompany, waitForSummaries } from './simulatedCompany';
import type { SimulatedPhone } from './simulatedPhone';
import { sealVisit } from './visitActions';

const PHOTO_BYTE_LENGTH = 400_000;
const DRAIN_TIMEOUT_MS = 10 * MINUTE_MS;
const NANOSECONDS_PER_MS = 1e6;

/** A JPEG decoder ignores the bytes after the end marker. */
function createLargePhotoBase64(): string {
  const jpeg = Buffer.from(createJpegBase64(), 'base64');
  return Buffer.concat([jpeg, randomBytes(PHOTO_BYTE_LENGTH - jpeg.length)]).toString('base64');
}

function sealNumberedVisit(
  phone: SimulatedPhone,
  targets: DraftTarget[],
  visitIndex: number,
  photoFiles: string[] = [],
): Promise<Report> {
  const counter = String(1000 + visitIndex);
  return sealVisit(phone, targets[visitIndex % targets.length], { counter, photoFiles });
}

async function measureDrainMs(phone: SimulatedPhone): Promise<number> {
  const startTime = performance.now();
  phone.reconnectNetwork();
  await phone.waitForEmptyOutbox(DRAIN_TIMEOUT_MS);
  return performance.now() - startTime;
}

async function countVerifiedReports(companyId: string): Promise<number> {
  const summaries = await waitForSummaries(companyId);
  return summaries.filter(summary => summary.verificationStatus === 'verified').length;
}

/** Measures the upload of a week's reports, each with five photos, after reconnection. */
export function measureBacklogDrain(suite: EmulatorSuite, reportCount = 125) {
  return runWithCompany(suite, 1, async ({ companyId, phones: [phone], targets }) => {
    const photoFiles = Array.from({ length: MAX_PHOTO_COUNT }, createLargePhotoBase64);
    phone.disconnectNetwork();
    for (let visitIndex = 0; visitIndex < reportCount; visitIndex++) {
      await sealNumberedVisit(phone, targets, visitIndex, photoFiles);
    }
    await phone.launchApp();

    const eventLoopDelay = monitorEventLoopDelay({ resolution: 1 });
    eventLoopDelay.enable();
    const durationMs = await measureDrainMs(phone);
    eventLoopDelay.disable();
    return {
      durationMs,
      longestBlockMs: eventLoopDelay.max / NANOSECONDS_PER_MS,
      verifiedCount: await countVerifiedReports(companyId),
    };
  });
}

/**
 * Measures the time from reconnection until one report has left the outbox. It includes the
 * channel backoff of Node's gRPC transport, which grows with `outageMs` and which a phone lacks.
 */
export function measureReconnection(suite: EmulatorSuite, sampleCount = 9, outageMs = 2000) {
  return runWithCompany(suite, 1, async ({ phones: [phone], targets }) => {
    const durationsMs: number[] = [];
    for (let visitIndex = 0; visitIndex < sampleCount; visitIndex++) {
      phone.disconnectNetwork();
      await sealNumberedVisit(phone, targets, visitIndex);
      await delay(outageMs);
      durationsMs.push(await measureDrainMs(phone));
    }
    durationsMs.sort((first, second) => first - second);
    return { medianMs: durationsMs[Math.floor(sampleCount / 2)], maxMs: Math.max(...durationsMs) };
  });
}

async function uploadFiles({ app, device, process }: SimulatedPhone, report: Report) {
  for (const path of listMediaPaths(report)) {
    const base64 = await device.localFiles.readFile(path);
    await process.services.mediaStore.put(path, { contentType: getMediaContentType(path), base64 });
    app.store.dispatch(markFileUploaded({ itemId: report.id, path }));
  }
}

/**
 * Measures reports that all phones create at the same moment. Their files are uploaded beforehand,
 * one at a time, because the emulator starts a process for each concurrent request.
 */
export function measureReportBurst(suite: EmulatorSuite, reportCount = 200, phoneCount = 20) {
  return runWithCompany(suite, phoneCount, async ({ companyId, phones, targets }) => {
    phones.forEach(phone => phone.app.stopSync());
    const sendFunctions: (() => Promise<void>)[] = [];
    for (let visitIndex = 0; visitIndex < reportCount; visitIndex++) {
      const phone = phones[visitIndex % phoneCount];
      const report = await sealNumberedVisit(phone, targets, visitIndex);
      await uploadFiles(phone, report);
      sendFunctions.push(() => phone.app.store.dispatch(uploadReport(report, () => {})));
    }

    const startTime = performance.now();
    await Promise.all(sendFunctions.map(sendReport => sendReport()));
    const acknowledgedMs = performance.now() - startTime;
    const verifiedCount = await countVerifiedReports(companyId);
    return { acknowledgedMs, verifiedMs: performance.now() - startTime, verifiedCount };
  });
}

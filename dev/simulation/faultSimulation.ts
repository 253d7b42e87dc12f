import type { DraftTarget } from '../../src/domain/drafts/createDraft';
import { customerFieldsSchema } from '../../src/domain/masterData/customer';
import { buildMediaPath } from '../../src/domain/reports/mediaPaths';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/localTime';
import {
  enqueueNewCustomer,
  enqueueNewMachine,
  enqueueReassignment,
} from '../../src/features/masterData/data/technicianActions';
import { getRecordOwner } from '../../src/features/session/data/profile';
import { waitUntil } from '../../tests/support/waitUntil';
import { createRandom, type Random } from '../demo/random';
import type { EmulatorSuite } from '../emulatorSuites';
import { createJpegBase64 } from '../fakes/fakeImages';
import { assertServerState, type FinishedVisit } from './assertServerState';
import { createFaultInjector, type FaultCounts, type FaultInjector } from './faultInjector';
import { runWithCompany, type SimulatedCompany } from './simulatedCompany';
import type { SimulatedPhone } from './simulatedPhone';
import { fillDraft, openVisit, signDraft } from './visitActions';

/** A short queue makes most uploads run during the faults, not after them. */
const MAX_PENDING_ITEM_COUNT = 4;
const MAX_DRAIN_ATTEMPTS = 5;
const DRAIN_ATTEMPT_TIMEOUT_MS = 12_000;
const ARTICLE = { articleId: 'beans', articleName: 'Espresso beans', unit: 'kg', unitPrice: 18.9 };

interface FaultSimulationOptions {
  suite: EmulatorSuite;
  /** Fixes the visits and the random sequence of faults. The step that a fault hits depends on timing. */
  seed: number | string;
  phoneCount: number;
  reportCount: number;
}

interface Technician {
  phone: SimulatedPhone;
  faults: FaultInjector;
  random: Random;
}

/** Some visits first add a customer and a machine, whose code other phones register too. */
async function chooseTarget(
  { phone, faults, random }: Technician,
  targets: DraftTarget[],
): Promise<DraftTarget> {
  if (random.nextBoolean(0.15)) {
    const fields = customerFieldsSchema.parse({ name: 'Café Nord' });
    const qrCode = `NEW-${random.nextInteger(1, targets.length)}`;
    const customer = await faults.retryStep(() =>
      phone.app.store.dispatch(enqueueNewCustomer(fields)),
    );
    const machine = await faults.retryStep(() =>
      phone.app.store.dispatch(enqueueNewMachine({ qrCode, customerId: customer.id })),
    );
    return { customer, machine };
  }
  if (random.nextBoolean(0.1)) {
    const { machine } = random.pickItem(targets);
    const { customer } = random.pickItem(targets);
    return faults.retryStep(async () => {
      await phone.app.store.dispatch(enqueueReassignment(machine, customer));
      return { customer, machine };
    });
  }
  return random.pickItem(targets);
}

/** Returns a function whose every call gives a later time and a higher counter reading. */
function createReadingSequence(readingCount: number) {
  let reading = { startAt: Date.now() - readingCount * HOUR_MS, counter: 1000 };
  return function takeReading() {
    reading = { startAt: reading.startAt + HOUR_MS, counter: reading.counter + 37 };
    return reading;
  };
}

async function finishVisit(
  { phone, faults, random }: Technician,
  target: DraftTarget,
  takeReading: ReturnType<typeof createReadingSequence>,
): Promise<FinishedVisit> {
  // The draft fixes its previous reading first, so the new reading is never lower.
  await faults.retryStep(() => openVisit(phone, target));
  const { startAt, counter } = takeReading();
  const minutes = random.nextInteger(5, 55);
  const quantity = random.nextInteger(1, 20);
  const input = {
    startAt,
    endAt: startAt + minutes * MINUTE_MS,
    counter: String(counter),
    deliveryLines: [{ ...ARTICLE, quantity: String(quantity) }],
    photoFiles: Array.from({ length: random.nextInteger(0, 2) }, createJpegBase64),
  };
  const draft = await faults.retryStep(() => fillDraft(phone, target, input));
  const tapCount = random.nextBoolean(0.2) ? 2 : 1;
  const [report] = await faults.retryStep(() =>
    Promise.all(Array.from({ length: tapCount }, () => signDraft(phone, draft))),
  );
  return { report, counter, minutes, quantity };
}

/**
 * Restores the network until at most `maxItemCount` items are pending. It reconnects repeatedly,
 * because the emulator occasionally corrupts a gRPC stream (firebase/firebase-tools#8654).
 */
async function drainOutbox({ phone, faults }: Technician, maxItemCount: number): Promise<void> {
  async function isDrained() {
    await faults.ensureRunning();
    return phone.app.store.getState().outbox.items.length <= maxItemCount;
  }

  for (let attemptCount = 0; !(await isDrained()); attemptCount++) {
    if (attemptCount === MAX_DRAIN_ATTEMPTS) {
      const { items, failuresByItemId } = phone.app.store.getState().outbox;
      const lines = items.map(
        item => `${item.payload.kind} ${item.id}: ${failuresByItemId[item.id] ?? 'pending'}`,
      );
      throw new Error(`The outbox exceeds maxItemCount (${maxItemCount}):\n${lines.join('\n')}`);
    }
    phone.reconnectNetwork();
    await Promise.allSettled([waitUntil(isDrained, DRAIN_ATTEMPT_TIMEOUT_MS)]);
  }
}

/** During a cold start, the emulator would start another process for every interrupted request. */
function warmUpMediaEndpoint({ app, process }: SimulatedPhone): Promise<void> {
  const path = buildMediaPath({ ...getRecordOwner(app.profile), id: 'absent' }, 'absent.png');
  return process.services.mediaStore.remove(path);
}

async function simulateVisits(
  { companyId, phones, targets }: SimulatedCompany,
  { seed, reportCount }: FaultSimulationOptions,
) {
  const startTime = performance.now();
  const takeReading = createReadingSequence(reportCount);
  const faultCounts: FaultCounts = {};
  const visits: FinishedVisit[] = [];

  async function runTechnician(phone: SimulatedPhone, phoneIndex: number) {
    const faultRandom = createRandom(`${seed}/faults/${phoneIndex}`);
    const faults = createFaultInjector(phone, faultRandom, faultCounts);
    const technician = { phone, faults, random: createRandom(`${seed}/visits/${phoneIndex}`) };
    await warmUpMediaEndpoint(phone);
    faults.startWriteFaults();
    for (let visitIndex = phoneIndex; visitIndex < reportCount; visitIndex += phones.length) {
      const target = await chooseTarget(technician, targets);
      visits.push(await finishVisit(technician, target, takeReading));
      await faults.replaceNetworkFault();
      await drainOutbox(technician, MAX_PENDING_ITEM_COUNT);
    }
    faults.stopWriteFaults();
    await drainOutbox(technician, 0);
  }

  // A technician that is still running would launch the app again after the phones are stopped.
  const runs = phones.map(runTechnician);
  await Promise.allSettled(runs);
  await Promise.all(runs);
  await assertServerState(companyId, visits);
  return { verifiedCount: visits.length, faultCounts, durationMs: performance.now() - startTime };
}

/**
 * Seals `reportCount` reports while the network, local storage and the process fail. Rejects
 * unless every outbox drains and the server has each report once, verified, with the right totals.
 */
export async function runFaultSimulation(options: FaultSimulationOptions) {
  // The app would log each of the injected failures.
  const { warn } = console;
  console.warn = () => {};
  try {
    return await runWithCompany(options.suite, options.phoneCount, company =>
      simulateVisits(company, options),
    );
  } finally {
    console.warn = warn;
  }
}

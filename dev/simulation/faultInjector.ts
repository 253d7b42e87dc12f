import { setTimeout as delay } from 'node:timers/promises';
import type { Random } from '../demo/random';
import { LOST_REPORT_RESPONSE, type NetworkFault } from './faultProxy';
import type { SimulatedPhone } from './simulatedPhone';

const WRITE_FAULT_PROBABILITY = 0.05;
const MAX_FAULT_DURATION_MS = 400;
const DROPPED_RESPONSE_TIMEOUT_MS = 5000;

class InjectedWriteError extends Error {}

/** How often each fault occurred, by name. */
export type FaultCounts = Record<string, number>;

type Write = () => Promise<void>;

/** Chooses the faults of one phone from `random` and adds each to `faultCounts`. */
export function createFaultInjector(
  phone: SimulatedPhone,
  random: Random,
  faultCounts: FaultCounts,
) {
  const waitRandomTime = () => delay(random.nextInteger(0, MAX_FAULT_DURATION_MS));
  const isOutboxEmpty = () => phone.app.store.getState().outbox.items.length === 0;

  function countFault(faultName: string) {
    faultCounts[faultName] = (faultCounts[faultName] ?? 0) + 1;
  }

  function killDuringWrite(): Promise<void> {
    void phone.killApp();
    return new Promise(() => {});
  }

  const rejectWrite = () => Promise.reject(new InjectedWriteError('Injected write failure'));

  const writeFaults = {
    failedWrite: rejectWrite,
    failedButStoredWrite: (write: Write) => write().then(rejectWrite),
    killBeforeWrite: killDuringWrite,
    killAfterWrite: (write: Write) => write().then(killDuringWrite),
  };

  /** Counts the fault only when a matching request was made in time. */
  async function dropResponse(faultName: string, fault: NetworkFault) {
    const previousCount = phone.droppedResponseCount;
    const deadline = Date.now() + DROPPED_RESPONSE_TIMEOUT_MS;
    phone.setNetworkFault(fault);
    while (phone.droppedResponseCount === previousCount) {
      if (Date.now() > deadline || !phone.isRunning || isOutboxEmpty()) {
        return;
      }
      await delay(10);
    }
    countFault(faultName);
  }

  const networkFaults = [
    async () => {
      countFault('outage');
      await waitRandomTime();
      phone.disconnectNetwork();
    },
    async () => {
      countFault('connectionDrop');
      await waitRandomTime();
      phone.setNetworkFault('disconnected');
    },
    async () => {
      countFault('hang');
      await waitRandomTime();
      phone.setNetworkFault('hanging');
    },
    () => dropResponse('lostReportResponse', LOST_REPORT_RESPONSE),
    () => dropResponse('lostFileResponse', { dropResponsesTo: 'PUT /' }),
    () => dropResponse('lostMasterDataResponse', { dropResponsesTo: 'updatedAt' }),
  ];

  async function ensureRunning() {
    while (!phone.isRunning) {
      await phone.launchApp();
    }
  }

  return {
    ensureRunning,

    startWriteFaults() {
      phone.interceptWrite = write => {
        if (!random.nextBoolean(WRITE_FAULT_PROBABILITY)) {
          return write();
        }
        const [faultName, injectFault] = random.pickItem(Object.entries(writeFaults));
        countFault(faultName);
        return injectFault(write);
      };
    },

    stopWriteFaults() {
      phone.interceptWrite = write => write();
    },

    /** Ends the current network fault and starts another, during which the app may be killed. */
    async replaceNetworkFault() {
      await ensureRunning();
      phone.reconnectNetwork();
      await random.pickItem(networkFaults)();
      await waitRandomTime();
      if (random.nextBoolean(0.25)) {
        countFault('killDuringUpload');
        await phone.killApp();
      }
    },

    /** Repeats `runStep` after a failed write or a killed process, as a technician would. */
    async retryStep<Result extends object | string>(runStep: () => Promise<Result>) {
      for (;;) {
        await ensureRunning();
        try {
          const result = await Promise.race([runStep(), phone.process.exit]);
          if (result) {
            return result;
          }
        } catch (error) {
          if (!(error instanceof InjectedWriteError)) {
            throw error;
          }
        }
      }
    },
  };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

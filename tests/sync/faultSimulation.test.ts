import { runFaultSimulation } from '../../dev/simulation/faultSimulation';
import { TEST_SUITE } from '../support/testSuite';

// A lost report must fail the run, however rarely it happens.
jest.retryTimes(0);
import './killedProcessCleanup';

const TEST_TIMEOUT_MS = 180_000;

it(
  'stores every finished report once, verified, while the network, storage and the app fail',
  async () => {
    const result = await runFaultSimulation({
      suite: TEST_SUITE,
      seed: 1,
      phoneCount: 4,
      reportCount: 60,
    });

    expect(result.verifiedCount).toBe(60);
    expect(result.faultCounts.lostReportResponse).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);

import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../tests/support/waitUntil';
import type { EmulatorSuite } from '../emulatorSuites';
import { startAppProcess, type AppProcess, type SignedInApp } from './appProcess';
import { createFakeDevice, type WriteInterceptor } from './fakeDevice';
import { startFaultProxy, type FaultProxy, type NetworkFault } from './faultProxy';

/** A fake device that runs the app's data layer against the emulators, through a fault proxy. */
export class SimulatedPhone {
  readonly device = createFakeDevice();
  interceptWrite: WriteInterceptor = write => write();
  droppedResponseCount = 0;
  private readonly suite: EmulatorSuite;
  private readonly appName = randomUUID();
  private networkFault: NetworkFault | null = null;
  private proxy: FaultProxy | null = null;
  private appProcess: AppProcess | null = null;
  private signedInApp: SignedInApp | null = null;

  constructor(suite: EmulatorSuite) {
    this.suite = suite;
  }

  get isRunning(): boolean {
    return this.proxy !== null;
  }

  get process(): AppProcess {
    assert(this.appProcess, 'appProcess is null before launchApp');
    return this.appProcess;
  }

  /** The app as of the last `launchApp` or `signIn`. */
  get app(): SignedInApp {
    const { status } = this.process.session.store.getState();
    assert(this.signedInApp, `signedInApp is null; the session status is ${status}`);
    return this.signedInApp;
  }

  /** Kills the app if it is running, and starts it from local storage. */
  async launchApp(): Promise<void> {
    await this.killApp();
    // New ports keep the new process from inheriting gRPC's backoff, which is kept by address.
    this.proxy = await startFaultProxy(this.suite, () => this.droppedResponseCount++);
    this.proxy.setFault(this.networkFault);
    this.appProcess = startAppProcess({
      suite: this.proxy.proxiedSuite,
      device: this.device,
      appName: this.appName,
      interceptWrite: write => this.interceptWrite(write),
    });
    await waitUntil(() => this.process.session.store.getState().status !== 'starting');
    this.signedInApp = await this.process.getSignedInApp();
  }

  /** Stops every local write and every request at once. */
  async killApp(): Promise<void> {
    this.appProcess?.killProcess();
    this.proxy?.closeProxy();
    this.proxy = null;
    await this.appProcess?.exit;
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.process.session.signIn(email, password);
    this.signedInApp = await this.process.getSignedInApp();
  }

  /** The device keeps reporting a connection. */
  setNetworkFault(fault: NetworkFault | null): void {
    this.networkFault = fault;
    this.proxy?.setFault(fault);
  }

  disconnectNetwork(): void {
    this.setNetworkFault('disconnected');
    this.device.networkStatus.setOnline(false);
  }

  reconnectNetwork(): void {
    this.setNetworkFault(null);
    this.device.networkStatus.setOnline(true);
  }

  async waitForEmptyOutbox(timeoutMs?: number): Promise<void> {
    await waitUntil(() => this.app.store.getState().outbox.items.length === 0, timeoutMs);
  }
}

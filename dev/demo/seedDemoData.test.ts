import { DEV_SUITE } from '../emulatorSuites';
import { seedDemoData } from './seedDemoData';

it('refuses to seed unless the environment points at the suite', async () => {
  const suite = { ...DEV_SUITE, projectId: 'demo-other' };

  await expect(seedDemoData(suite)).rejects.toThrow('Refusing to seed: GCLOUD_PROJECT');
});

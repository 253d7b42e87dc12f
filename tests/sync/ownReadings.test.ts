import { sealVisit } from '../../dev/simulation/visitActions';
import { waitUntil } from '../support/waitUntil';
import { createPhoneFixture, getLocalMachine, launchSignedInPhone } from './phoneFixture';

it('continues from its own pending reading while offline', async () => {
  const { phone, target } = await createPhoneFixture({ lastCounter: 1200 });
  phone.disconnectNetwork();
  await sealVisit(phone, target, { counter: '1450' });
  await phone.launchApp();

  const report = await sealVisit(phone, target, { counter: '1600' });

  expect(report).toMatchObject({ counterPrev: 1450, unitsSold: 150 });
});

it('continues from another phone’s later reading, not from its own earlier one', async () => {
  const { phone, target, company } = await createPhoneFixture({ lastCounter: 1200 });
  await sealVisit(phone, target, { counter: '1450' });
  await sealVisit(await launchSignedInPhone(await company.addUser()), target, { counter: '1600' });
  await waitUntil(() => getLocalMachine(phone, target.machine.id)?.lastCounter !== 1450);

  const report = await sealVisit(phone, target, { counter: '1700' });

  expect(report).toMatchObject({ counterPrev: 1600, unitsSold: 100 });
});

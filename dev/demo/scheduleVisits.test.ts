import { buildCompany } from '../../tests/support/builders';
import { generateMasterData } from './generateMasterData';
import { toHostDate } from './hostTime';
import { scheduleVisits } from './scheduleVisits';

const SIZE = { technicianCount: 6, customerCount: 60, machineCount: 130 };

it.each(['2027-01-08T00:01', '2027-01-08T06:00', '2027-01-08T23:59', '2027-01-10T12:00'])(
  'gives Anna three finished visits on the day of %s',
  hostDateTime => {
    const now = Date.parse(hostDateTime);
    const { sites } = generateMasterData(buildCompany(), SIZE, 'example.com');

    const finishedVisits = scheduleVisits(sites, 100, now).filter(
      ({ site, startAt, endAt }) =>
        site.technician.displayName === 'Anna Weber' &&
        toHostDate(startAt) === toHostDate(now) &&
        endAt <= now,
    );

    expect(finishedVisits).toHaveLength(3);
  },
);

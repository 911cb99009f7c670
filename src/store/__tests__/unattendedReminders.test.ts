import { listDates } from '@/domain/time/localDate';
import type { FakeServices } from '@dev/services.fake';
import { buildMedication } from '@tests/support/builders';
import {
  deliverNotifications,
  listPendingIds,
  openStoreWithReminders,
} from '@tests/support/reminders';

const TIMES = ['06:00', '08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00', '22:00'];

function scheduleNineDailyDoses() {
  const medication = buildMedication({ regimen: { times: TIMES, endDate: '2027-12-31' } });
  return openStoreWithReminders({
    now: '2027-01-01T05:00',
    records: { medications: [medication] },
  });
}

async function deliverFor30Days(services: FakeServices) {
  const titles: string[] = [];
  let maxPendingCount = 0;
  for (const date of listDates('2027-01-01', '2027-01-30')) {
    for (const time of TIMES) {
      titles.push(...(await deliverNotifications(services, `${date}T${time}`)));
      maxPendingCount = Math.max(maxPendingCount, listPendingIds(services).length);
    }
  }
  return { titles, maxPendingCount };
}

describe('nine doses a day while the app is not opened for 30 days', () => {
  it('keeps scheduling within the limit where a delivery starts the app in the background', async () => {
    const { services } = await scheduleNineDailyDoses();

    const { titles, maxPendingCount } = await deliverFor30Days(services);

    expect(titles.filter(title => title.endsWith('dose'))).toHaveLength(270);
    expect(maxPendingCount).toBe(60);
  });

  it('ends with a request to open the app where a delivery emits no event', async () => {
    const { services, scheduler } = await scheduleNineDailyDoses();
    scheduler.setEventHandler(() => Promise.resolve());

    const { titles } = await deliverFor30Days(services);

    expect(titles).toHaveLength(60);
    expect(titles.at(-1)).toBe('Open Perennial to keep your reminders coming');
  });
});

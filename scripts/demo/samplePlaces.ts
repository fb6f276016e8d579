import { dayOf, localTimeAt } from '@tea/core/places/localTime';
import { listingSchema } from '@tea/core/places/placeInput';
import type { Db } from '@tea/server/database/database';
import { saveListings } from '@tea/server/places/import/saveListings';

const MONTH_MS = 30 * 86_400_000;

/** Invented places, each named as a sample. The event ends a month after the latest call. */
export async function addSamplePlaces(db: Db) {
  const samples = [
    {
      name: 'محل شاي',
      category: 'shop',
      address: 'ديرة، دبي',
      lat: 25.271,
      lon: 55.302,
      hours: 'يوميًا من 9 صباحًا إلى 10 مساءً',
      consented: true,
      phone: '+971 4 000 0000',
      instagram: 'tea.companion.sample.place',
    },
    { name: 'ركن كرك', category: 'karak', address: 'أبوظبي', lat: 24.451, lon: 54.397 },
    { name: 'عربة شاي', category: 'pop-up', address: 'العين، أبوظبي', lat: 24.192, lon: 55.761 },
    { name: 'كشك شاي', category: 'kiosk', address: 'رأس الخيمة', lat: 25.79, lon: 55.943 },
    {
      name: 'خلطات منزلية',
      category: 'home-business',
      address: 'الفجيرة',
      lat: 25.116,
      lon: 56.341,
      consented: true,
    },
    {
      name: 'مهرجان شاي',
      category: 'event',
      address: 'ليوا، أبوظبي',
      lat: 23.133,
      lon: 53.75,
      endsAt: dayOf(localTimeAt(Date.now() + MONTH_MS)),
    },
  ];
  await saveListings(
    db,
    samples.map((sample) => listingSchema.parse({ ...sample, name: `${sample.name} (عيّنة)` })),
  );
}

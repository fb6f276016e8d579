import type { AdminCommand } from '../admin/adminCommand';
import { importAreas } from './import/importAreas';
import { importPlaces } from './import/importPlaces';

export const placeCommands: AdminCommand[] = [
  {
    name: 'import-places',
    description: 'publish the shops and events of a CSV file, or update them',
    argument: {
      name: 'file.csv',
      description:
        'columns: name, category, lat, lon, and optionally address, hours, phone, instagram, consented, starts_at, ends_at',
      isFile: true,
    },
    run: importPlaces,
  },
  {
    name: 'import-areas',
    description: 'add districts and landmarks to the address search',
    argument: {
      name: 'geonames.txt',
      description: "GeoNames' country file for the UAE, AE.txt, unzipped",
      isFile: true,
    },
    run: importAreas,
  },
];

import type { Location, Page, Product, UserInput } from '@reagentry/domain';
import { addMonths, format } from 'date-fns';
import barcodeMap from '../stand-ins/server/barcodeMap.json' with { type: 'json' };
import { insertOrganization, TEST_PASSWORD } from '../testing/accounts';
import { type ApiCaller, signIn } from '../testing/api-caller';
import { buildScan, createSerial, InventoryClient } from '../testing/inventory-client';
import { decideOnSheet } from '../testing/sds-api';
import { createLocation, type ServerAddresses } from '../testing/test-organization';
import { runMaintenanceQuery } from './local-database';

export const DEMO_ADMIN: UserInput = {
  name: 'Demo Admin',
  email: 'admin@demo.test',
  role: 'admin',
};
export const DEMO_MEMBER: UserInput = {
  name: 'Demo Counter',
  email: 'counter@demo.test',
  role: 'member',
};

/** The serials of the first containers in the first cabinet, fixed so that they can be printed. */
export const DEMO_SERIALS = ['ORG-AB12CD34', 'ORG-K7M2P9QX', 'ORG-T4WZ8H3N', 'ORG-R6YD5F2J'];

/** Container counts by part number. Products of the barcode map that are absent stay new to scan. */
const STOCK_BY_PATH: Record<string, Record<string, number>> = {
  'North Campus/Chemistry/Lab 204/Flammables cabinet': {
    'HS-1125': 2,
    'HS-1210': 2,
    'HS-1305': 3,
    'HS-1560': 2,
  },
  'North Campus/Chemistry/Lab 204/Dry reagents': { CR2318: 2, CR2592: 2, CR2730: 1 },
  'North Campus/Chemistry/Basement store/Rack 1': { 'HS-1125': 8, 'HS-1305': 6 },
  'North Campus/Chemistry/Basement store/Rack 2': { CR2318: 4, 'OV-31226': 3 },
  'North Campus/Life Sciences/Cold room': { 'OV-30418': 2, 'OV-31226': 1 },
  'Harbour Depot/Warehouse A/Maintenance bay': { 'TM-7710': 4, 'TM-7842': 3, 'TM-7988': 2 },
  'North Campus/Chemistry/Lab 204/Acids cabinet': { CR2440: 3, CR2475: 2, 'OV-33051': 1 },
};
const PART_NUMBERS_WITH_ACCEPTED_SHEET = ['HS-1305', 'CR2440', 'CR2318'];
const MINUTES_PER_WEEK = 7 * 24 * 60;

const DEMO_PRODUCTS = Object.entries(barcodeMap).map(([barcode, details]) => ({
  barcode,
  ...details,
}));

/** Creates the demo organization, but only in a database that has no organization yet. */
export async function seedDemoData({ url, databaseUrl }: ServerAddresses): Promise<void> {
  const organizations = await runMaintenanceQuery(databaseUrl, 'SELECT FROM organizations LIMIT 1');
  if (organizations.length > 0) return;

  await insertOrganization(databaseUrl, 'Demo Research Institute', [DEMO_ADMIN, DEMO_MEMBER]);
  const admin = await signIn(url, { email: DEMO_ADMIN.email, password: TEST_PASSWORD });
  const member = await signIn(url, { email: DEMO_MEMBER.email, password: TEST_PASSWORD });

  const locationsByPath = new Map<string, Location>();
  const unusedSerials = [...DEMO_SERIALS];
  for (const [path, stock] of Object.entries(STOCK_BY_PATH)) {
    const location = await ensureLocation(admin, path, locationsByPath);
    const serials = await stockLocation(admin, location, stock, unusedSerials);
    if (location.name === 'Acids cabinet') await startPartialCount(member, location, serials);
  }

  const products = await admin.get<Page<Product>>('/products');
  for (const { id, partNumber } of products.items) {
    if (PART_NUMBERS_WITH_ACCEPTED_SHEET.includes(partNumber ?? '')) {
      await decideOnSheet(admin, id, 'accept');
    }
  }
}

async function ensureLocation(
  admin: ApiCaller,
  path: string,
  locationsByPath: Map<string, Location>,
): Promise<Location> {
  const existingLocation = locationsByPath.get(path);
  if (existingLocation) return existingLocation;
  const separatorIndex = path.lastIndexOf('/');
  const parent =
    separatorIndex < 0
      ? null
      : await ensureLocation(admin, path.slice(0, separatorIndex), locationsByPath);
  const location = await createLocation(admin, parent, path.slice(separatorIndex + 1));
  locationsByPath.set(path, location);
  return location;
}

/** Adds containers in a completed session, and returns their serials. */
async function stockLocation(
  admin: ApiCaller,
  location: Location,
  stock: Record<string, number>,
  unusedSerials: string[],
): Promise<string[]> {
  const scans = Object.entries(stock).flatMap(([partNumber, containerCount]) =>
    Array.from({ length: containerCount }, (_, index) =>
      buildScan(unusedSerials.shift() ?? createSerial(), {
        product: DEMO_PRODUCTS.find((product) => product.partNumber === partNumber),
        lot: `B${partNumber.slice(-3)}${41 + index}`,
        expiry: format(addMonths(new Date(), 14 + index), 'yyyy-MM-dd'),
        minutesAgo: MINUTES_PER_WEEK,
      }),
    ),
  );
  const inventory = new InventoryClient(admin);
  const session = await inventory.startSession(location);
  await inventory.syncScans(session, scans);
  await inventory.completeSession(session);
  return scans.map((scan) => scan.serial);
}

/** Leaves a session open with some containers found and one whose product awaits approval. */
async function startPartialCount(
  member: ApiCaller,
  location: Location,
  serials: string[],
): Promise<void> {
  const inventory = new InventoryClient(member);
  const session = await inventory.startSession(location);
  await inventory.syncScans(
    session,
    serials.slice(0, -2).map((serial) => buildScan(serial)),
  );
  await inventory.createContainer(session, {
    product: { name: 'Nitric acid 65%', size: '500 mL', manufacturer: 'Corvane Reagents' },
  });
}

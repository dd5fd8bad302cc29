import type {
  Container,
  CountCategory,
  ExportJob,
  Location,
  Product,
  RosterEntry,
  ScanResult,
  Session,
  SessionEvent,
  User,
} from '@reagentry/domain';
import { REMOVED_USER_NAME } from '@reagentry/domain';
import { HttpError } from './routing';

export type LocationRow = Omit<Location, 'path'>;
export type ContainerRow = Omit<Container, 'product' | 'location'>;

export interface ItemRow {
  scanId: string;
  containerId: string;
  category: CountCategory;
  scannedAt: string;
  scannedBy: string;
  previousLocationId: string;
}

export interface SessionRow extends Omit<Session, 'location' | 'tally' | 'startedByName'> {
  items: ItemRow[];
  events: SessionEvent[];
  /** The containers not seen when the session was last completed. */
  notSeenSnapshot: RosterEntry[];
}

/** The data of one organization. */
export class Tables {
  users: User[] = [];
  locations: LocationRow[] = [];
  products: Product[] = [];
  containers: ContainerRow[] = [];
  sessions: SessionRow[] = [];
  exports: ExportJob[] = [];
  appliedScans: ScanResult[] = [];
  /** What the SDS search returns for every product. */
  sdsDocuments: { documentId: string; documentUrl: string }[] = [];
  sdsRejections: { productId: string; documentUrl: string }[] = [];
  acceptedSdsUrls = new Map<string, string>();
}

export function getRow<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new HttpError('not_found');
  return row;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function getUserName(tables: Tables, userId: string): string {
  return tables.users.find((user) => user.id === userId)?.name ?? REMOVED_USER_NAME;
}

/** Returns the locations from the site down to `locationId`. */
function getLineage(tables: Tables, locationId: string): LocationRow[] {
  const location = getRow(tables.locations, locationId);
  return location.parentId ? [...getLineage(tables, location.parentId), location] : [location];
}

export function getLocation(tables: Tables, locationId: string): Location {
  const path = getLineage(tables, locationId).map((location) => location.name);
  return { ...getRow(tables.locations, locationId), path };
}

export function isWithinLocation(tables: Tables, locationId: string, ancestorId: string): boolean {
  return getLineage(tables, locationId).some((location) => location.id === ancestorId);
}

export function toContainer(tables: Tables, row: ContainerRow): Container {
  const product = getRow(tables.products, row.productId);
  return { ...row, product, location: getLocation(tables, row.locationId) };
}

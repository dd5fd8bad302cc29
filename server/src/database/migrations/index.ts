import { CreateAccounts1799370000001 } from './1799370000001-create-accounts';
import { CreateLocations1799370000002 } from './1799370000002-create-locations';
import { CreateProducts1799370000003 } from './1799370000003-create-products';
import { CreateInventory1799370000004 } from './1799370000004-create-inventory';
import { CreateCatalog1799370000005 } from './1799370000005-create-catalog';
import { CreateSds1799370000006 } from './1799370000006-create-sds';
import { CreateExports1799370000007 } from './1799370000007-create-exports';
import { CreateContainerSearch1799370000008 } from './1799370000008-create-container-search';
import { AddReaderVersion1799380000001 } from './1799380000001-add-reader-version';
import { OrderProductWords1799380000002 } from './1799380000002-order-product-words';
import { TuneCountingWrites1799380000003 } from './1799380000003-tune-counting-writes';
import { CreateSdsCoverage1799380000004 } from './1799380000004-create-sds-coverage';
import { CreateManufacturerCounts1799380000005 } from './1799380000005-create-manufacturer-counts';
import { AddSuffixPrecedingCharacter1799380000006 } from './1799380000006-add-suffix-preceding-character';
import { CoverSearchSources1799390000001 } from './1799390000001-cover-search-sources';

export const MIGRATIONS = [
  CreateAccounts1799370000001,
  CreateLocations1799370000002,
  CreateProducts1799370000003,
  CreateInventory1799370000004,
  CreateCatalog1799370000005,
  CreateSds1799370000006,
  CreateExports1799370000007,
  CreateContainerSearch1799370000008,
  AddReaderVersion1799380000001,
  OrderProductWords1799380000002,
  TuneCountingWrites1799380000003,
  CreateSdsCoverage1799380000004,
  CreateManufacturerCounts1799380000005,
  AddSuffixPrecedingCharacter1799380000006,
  CoverSearchSources1799390000001,
];

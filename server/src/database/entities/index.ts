export * from './account.entities';
export * from './catalog.entities';
export * from './export.entities';
export * from './inventory.entities';
export * from './location.entities';
export * from './product.entities';
export * from './sds.entities';

import { foldText } from '@reagentry/domain';
import { LRUCache } from 'lru-cache';
import { type CatalogField, COLUMN_TITLES } from './column-titles';
import type { TableRow } from './table';

const MAX_TITLE_LENGTH = 80;
const REMARK_PATTERN = /(?<=\S)\s*[([]([^)\]]*)[)\]]/;

export interface Column {
  index: number;
  title: string;
  /** The text in brackets after the title, such as the unit in "Size (mL)". */
  remark: string;
  /** The title's index in `COLUMN_TITLES`. */
  rank: number;
}

export interface Header {
  cellCount: number;
  /** The columns that could hold each field, the best first. */
  columns: Partial<Record<CatalogField, Column[]>>;
}

function normalizeTitle(title: string): string {
  return foldText(title.replace(REMARK_PATTERN, ''))
    .replace(/['’]s\b/, '')
    .replace(/#|n°/, 'no')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/(?:number|num|nbr|nr)$/, 'no');
}

const FIELDS_BY_TITLE = new Map(
  Object.entries(COLUMN_TITLES).flatMap(([field, titles]) =>
    titles.map((title, rank) => [normalizeTitle(title), { field: field as CatalogField, rank }]),
  ),
);

// Every row's manufacturer is tested, and a file has few distinct ones.
const titleChecks = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: (text) => FIELDS_BY_TITLE.has(normalizeTitle(text)),
});

export function isColumnTitle(text: string): boolean {
  return text.length <= MAX_TITLE_LENGTH && titleChecks.memo(text);
}

/** Returns the header that `cells` form, or null unless they title a name and a manufacturer. */
export function parseHeader(cells: TableRow['cells']): Header | null {
  const columns: Header['columns'] = {};
  cells.forEach((cell, index) => {
    const title = cell?.text.trim() ?? '';
    const match = title.length <= MAX_TITLE_LENGTH && FIELDS_BY_TITLE.get(normalizeTitle(title));
    if (!match) return;
    const remark = REMARK_PATTERN.exec(title)?.[1]?.trim() ?? '';
    (columns[match.field] ??= []).push({ index, title, remark, rank: match.rank });
  });
  for (const candidates of Object.values(columns)) {
    candidates.sort((first, second) => first.rank - second.rank);
  }
  return columns.name && columns.manufacturer ? { cellCount: cells.length, columns } : null;
}

/** Returns a title that two columns share, if that leaves an identifying field ambiguous. */
export function findDuplicateTitle({ columns }: Header): string | null {
  for (const field of ['name', 'manufacturer', 'partNumber', 'barcode', 'size'] as const) {
    const [best, secondBest] = columns[field] ?? [];
    if (best && best.rank === secondBest?.rank) return best.title;
  }
  return null;
}

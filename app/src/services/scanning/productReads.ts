import { decodeLabel } from '@reagentry/domain';
import type { ScannedCode } from './scannedCode';

/** In these formats, a blurred frame can decode to another number with a valid check digit. */
const MISREAD_PRONE_SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const MIN_AGREEING_READ_COUNT = 2;
/** A code must have more than this many reads for each read of a different number. */
const MIN_AGREEMENT_RATIO = 2;
/** Fewer disagreeing reads than this may still be a misread that later frames outnumber. */
const MIN_AMBIGUOUS_READ_COUNT = 6;

interface ProductRead {
  code: ScannedCode;
  time: number;
}

function isMisreadProne({ symbology }: ScannedCode): boolean {
  return MISREAD_PRONE_SYMBOLOGIES.includes(symbology ?? '');
}

/** Ranks the product codes on one label: a GTIN with a lot beats a GTIN, which beats a URL. */
function countIdentifyingFields({ code, symbology }: ScannedCode): number {
  const { gtin, partNumber, lot, expiry } = decodeLabel(code, symbology);
  return (gtin ?? partNumber) ? [gtin, partNumber, lot, expiry].filter(Boolean).length : 0;
}

/** The recent reads of product codes, from which at most one code is accepted. */
export class ProductReads {
  private reads: ProductRead[] = [];
  /** The codes that may be accepted, by descending `fieldCount`. */
  private candidates: { code: ScannedCode; fieldCount: number }[] = [];

  /** A code that is not `isNew` is held. It cannot be accepted, but it outnumbers its misreads. */
  addRead(code: ScannedCode, time: number, isNew: boolean): void {
    this.reads.push({ code, time });
    if (!isNew) return;
    this.candidates.push({ code, fieldCount: countIdentifyingFields(code) });
    this.candidates.sort((first, second) => second.fieldCount - first.fieldCount);
  }

  removeReadsUntil(time: number): void {
    this.reads = this.reads.filter((read) => read.time > time);
    this.candidates = this.candidates.filter(({ code }) => this.countReadsOf(code) > 0);
  }

  hasCandidates(): boolean {
    return this.candidates.length > 0;
  }

  /** Returns the candidate with the most identifying fields, once the reads agree on it. */
  findConfirmedCode(): ScannedCode | undefined {
    const maxFieldCount = this.candidates[0]?.fieldCount;
    return this.candidates.find(
      ({ code, fieldCount }) => fieldCount === maxFieldCount && this.isConfirmed(code),
    )?.code;
  }

  /** True if different UPC or EAN numbers keep being read, as with two containers in view. */
  isAmbiguous(): boolean {
    const reads = this.getMisreadProneReads();
    return (
      reads.length >= MIN_AMBIGUOUS_READ_COUNT && !reads.some(({ code }) => this.isConfirmed(code))
    );
  }

  private isConfirmed(code: ScannedCode): boolean {
    if (!isMisreadProne(code)) return true;
    const agreeingCount = this.countReadsOf(code);
    const disagreeingCount = this.getMisreadProneReads().length - agreeingCount;
    return (
      agreeingCount >= MIN_AGREEING_READ_COUNT &&
      agreeingCount > MIN_AGREEMENT_RATIO * disagreeingCount
    );
  }

  private countReadsOf({ code }: ScannedCode): number {
    return this.reads.filter((read) => read.code.code === code).length;
  }

  private getMisreadProneReads(): ProductRead[] {
    return this.reads.filter(({ code }) => isMisreadProne(code));
  }
}

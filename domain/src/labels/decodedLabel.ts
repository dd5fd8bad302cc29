/** What a scanned or typed code says. A field is null where the code does not say. */
export interface DecodedLabel {
  /** The product's code without lot or expiry, as it is shown and stored. */
  barcode: string;
  /** Padded to 14 digits. */
  gtin: string | null;
  /** The maker's article and pack in the maker's notation, such as `A7506-100G`. */
  packCode: string | null;
  manufacturer: string | null;
  /** The maker whose notation `packCode` follows. Good for matching, too weak to fill a form. */
  probableManufacturer: string | null;
  partNumber: string | null;
  size: string | null;
  lot: string | null;
  /** An ISO 8601 date. */
  expiry: string | null;
}

/** The fields that one format's decoder found. */
export type LabelFields = Pick<DecodedLabel, 'barcode'> & Partial<DecodedLabel>;

const LEADING_ITEM_CODE = /^[A-Z]{0,4}\d{3,}[A-Z]?(?: [-–] |[,:] )/;
const TRAILING_ITEM_CODE = /[\s,-]+(?:item|part|cat)\.? ?(?:#|no\.?) ?[\w-]+$/i;
/** With fewer words ("T4410 - Ink"), the code is what identifies the product. */
const MIN_DESCRIPTIVE_WORD_COUNT = 4;

/** Returns `name` without an item code that is set apart from it, as in "NF204 - …". */
export function stripItemCode(name: string): string {
  const description = name.replace(LEADING_ITEM_CODE, '').replace(TRAILING_ITEM_CODE, '');
  return description.split(' ').length >= MIN_DESCRIPTIVE_WORD_COUNT ? description : name;
}

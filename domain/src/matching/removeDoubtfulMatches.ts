import { isSameManufacturer, mayBeUnrelatedCompanies } from './manufacturer';
import type { SheetVerdict } from './matchSheet';
import { areNamesRelated } from './productName';

function isOneCompany({ manufacturer }: SheetVerdict, other: SheetVerdict): boolean {
  return (
    isSameManufacturer(manufacturer, other.manufacturer) &&
    !mayBeUnrelatedCompanies(manufacturer, other.manufacturer)
  );
}

/** Tests whether the typed manufacturer also fits another company that sells the same chemical. */
function hasAmbiguousCompany(verdict: SheetVerdict, verdicts: SheetVerdict[]): boolean {
  const isConfirmed = verdicts.some(
    (other) => other.matchedBy === 'partNumber' && isOneCompany(verdict, other),
  );
  return (
    !isConfirmed &&
    !verdict.isProprietary &&
    verdicts.some((other) => !isOneCompany(verdict, other))
  );
}

/** Tests whether a partial name has a complete match beside it, or fits several products. */
function hasAmbiguousName(verdict: SheetVerdict, verdicts: SheetVerdict[]): boolean {
  return (
    verdict.isPartialName &&
    verdicts.some((other) => !other.isPartialName || !areNamesRelated(verdict.value, other.value))
  );
}

/** Removes the matches of one product that its other matches put in doubt. */
export function removeDoubtfulMatches<Match extends { verdict: SheetVerdict | null }>(
  matches: Match[],
): Match[] {
  const verdicts = matches.flatMap(({ verdict }) => verdict ?? []);
  return matches.filter(
    ({ verdict }) =>
      !verdict || !(hasAmbiguousCompany(verdict, verdicts) || hasAmbiguousName(verdict, verdicts)),
  );
}

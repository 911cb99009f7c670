/** Converts `tenderBreasts` or `tender_breasts` to "tender breasts". */
export function splitIdentifier(identifier: string): string {
  return identifier
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .trim()
    .toLowerCase();
}

/** Converts `tenderBreasts` or `tender_breasts` to "Tender breasts". */
export function formatIdentifier(identifier: string): string {
  const words = splitIdentifier(identifier);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** All lengths are in points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const PAGE_MARGIN = 40;
const A4_LAYOUT: PageLayout = { width: 595, height: 842, margin: PAGE_MARGIN };
const LETTER_LAYOUT: PageLayout = { width: 612, height: 792, margin: PAGE_MARGIN };

/** The regions whose paper size in Unicode CLDR is US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode)
    ? LETTER_LAYOUT
    : A4_LAYOUT;
}

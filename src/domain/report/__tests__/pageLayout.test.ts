import { getPageLayout } from '../pageLayout';

describe('getPageLayout', () => {
  it.each([
    { regionCode: 'GB', width: 595, height: 842 },
    { regionCode: null, width: 595, height: 842 },
    { regionCode: 'US', width: 612, height: 792 },
    { regionCode: 'CA', width: 612, height: 792 },
  ])('returns $width × $height for regionCode $regionCode', ({ regionCode, ...expectedSize }) => {
    expect(getPageLayout(regionCode)).toMatchObject(expectedSize);
  });
});

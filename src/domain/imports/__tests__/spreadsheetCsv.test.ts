import { parseContent } from '@tests/support/importFiles';

const CLEAN_CSV = 'date,bleeding.value,pain.cramps\n2026-12-02,3,true\n2026-12-17,1,false\n';

describe('a CSV file saved by a spreadsheet', () => {
  it.each([
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['upper-case headers and booleans', CLEAN_CSV.toUpperCase()],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,\n')],
    ['a title above the header', `My cycles, 2026\n\n${CLEAN_CSV}`],
    ['spaces around the cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['quotes around every cell', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['reordered columns', CLEAN_CSV.replace(/^(.*),(.*),(.*)$/gm, '$3,$1,$2')],
    ['day-first dates', CLEAN_CSV.replace(/2026-12-(\d+)/g, '$1/12/2026')],
    ['decimals on whole numbers', CLEAN_CSV.replace(',3,', ',3.0,')],
  ])('gives the same result with %s', async (_description, csv) => {
    expect(await parseContent(csv)).toMatchObject({
      days: [
        { date: '2026-12-02', flow: 'heavy', symptomNames: ['Cramps'] },
        { date: '2026-12-17', flow: 'light', symptomNames: [] },
      ],
      omissions: [],
    });
  });

  it('reports a row without a date', async () => {
    const { omissions } = await parseContent(`${CLEAN_CSV}Total,4,`);

    expect(omissions).toEqual([{ reason: 'invalid_date', count: 1, examples: ['Total'] }]);
  });

  it.each([
    ['an unclosed quote', '2026-12-18,"1,false'],
    ['more cells than the header', '2026-12-18,1,5,false'],
  ])('is rejected with the row number for %s', async (_description, row) => {
    await expect(parseContent(CLEAN_CSV + row)).rejects.toMatchObject({
      code: 'invalid_csv_row',
      excerpt: '4',
    });
  });
});

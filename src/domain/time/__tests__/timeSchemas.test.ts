import { instantSchema } from '../timeSchemas';

describe('instantSchema', () => {
  it.each([
    '2027-01-08T09:00:00.000Z',
    '2027-01-08T09:00:00Z',
    '2027-01-08T10:00:00+01:00',
    '2027-01-08T10:00:00+0100',
    '2027-01-08 09:00:00.000Z',
    '2027-01-08 04:00:00 -0500',
  ])('normalises %s to UTC', text => {
    expect(instantSchema.parse(text)).toBe('2027-01-08T09:00:00.000Z');
  });

  it.each(['2027-01-08T09:00:00', '2027-02-30T09:00:00.000Z', '2027-01-08', 'yesterday'])(
    'refuses %s',
    text => {
      expect(instantSchema.safeParse(text).success).toBe(false);
    }
  );
});

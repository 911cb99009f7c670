import { buildCollections, buildEvent } from '@tests/support/builders';

import { listTags, parseTags } from '../tags';

describe('parseTags', () => {
  it.each([
    { text: 'sleep, night shift', expectedTags: ['sleep', 'night shift'] },
    { text: '#sleep #work', expectedTags: ['sleep', 'work'] },
    { text: ' sleep,, Sleep, ', expectedTags: ['sleep'] },
    { text: '__proto__, constructor', expectedTags: ['__proto__', 'constructor'] },
    { text: '', expectedTags: [] },
  ])('parses "$text"', ({ text, expectedTags }) => {
    expect(parseTags(text, [])).toEqual(expectedTags);
  });

  it('uses the spelling of a known tag', () => {
    expect(parseTags('hrt', ['HRT'])).toEqual(['HRT']);
  });
});

describe('listTags', () => {
  it('lists each tag once, newest first', () => {
    const { events } = buildCollections({
      events: [
        buildEvent({ localDate: '2014-01-01', tags: ['surgery', 'Sleep'] }),
        buildEvent({ localDate: '2027-01-02', tags: ['sleep'] }),
      ],
    });

    expect(listTags(events)).toEqual(['sleep', 'surgery']);
  });
});

import fc from 'fast-check';

import { DISCLAIMER_TEXT } from '@/constants/disclaimer';
import { summarizeRecords, TEN_DAY_RECORDS } from '@/domain/summary/__tests__/tenDayRecords';
import type { Summary } from '@/domain/summary/summary';
import {
  britishFormatter,
  buildAppointment,
  buildCheckIn,
  buildEvent,
  buildMedication,
} from '@tests/support/builders';

import { renderReportHtml } from '../reportHtml';

function renderSummary(summary: Summary, personName = ''): string {
  return renderReportHtml(summary, { personName, preparedDate: '2027-01-10' }, britishFormatter);
}

/** Renders a report in which every free-text field holds `text`. */
function renderWithText(text: string): string {
  const records = {
    medications: [buildMedication({ name: text, reason: text, regimen: { strength: text } })],
    events: [
      buildEvent({
        title: text,
        body: text,
        flagged: true,
        lifeStage: text,
        startsLifeStage: true,
      }),
    ],
    checkIns: [
      buildCheckIn({ symptoms: [{ name: text, severity: 1 }] }),
      buildCheckIn({ type: 'product', sideEffects: [text] }),
    ],
  };
  const appointment = buildAppointment({ clinicianType: text, questions: [text] });
  return renderSummary(summarizeRecords(records, { appointment }), text);
}

describe('renderReportHtml', () => {
  const html = renderSummary(summarizeRecords(TEN_DAY_RECORDS));

  it('prints both the quantity and the strength of a dose', () => {
    expect(html).toContain('1 patch (50 µg/24 h), every day');
  });

  it('states that the figures are self-reported', () => {
    expect(html).toContain('self-reported');
  });

  it('prints the disclaimer', () => {
    expect(html).toContain(DISCLAIMER_TEXT);
  });

  it('labels a change with the letter of its chart marker', () => {
    expect(html).toMatch(/A · Estradiol[^]*<text class="letter"[^>]*>A</);
  });

  it('has no script and refers to no resource', () => {
    expect(html).not.toMatch(/<script|src=|href=|url\(|@import|https?:/);
  });

  it('produces the same tags for any user text', () => {
    const listTags = (source: string) => source.match(/<[^>]*>/g);
    const expectedTags = listTags(renderWithText('plain'));
    const unit = fc.constantFrom('<', '>', '"', '&', '</svg>', '<script>', '__proto__', 'µg');

    fc.assert(
      fc.property(fc.string({ unit, minLength: 1 }), text => {
        expect(listTags(renderWithText(text))).toEqual(expectedTags);
      })
    );
  });
});

import { buildEvent } from '../../../../dev/sampleEvents';
import { buildPlan } from '../../../../tests/support/importPlan';
import { buildIcs } from '../../../../tests/support/transfer';

const EVENT = buildEvent({ title: 'Birthday of Mani', date: '2023-09-09', repeat: 'yearlyGregorian' });

function buildStrippedExport(startDate) {
  return buildIcs([
    `UID:event.${EVENT.id}.gregorian@divo`,
    `SUMMARY:${EVENT.title}`,
    `DTSTART;VALUE=DATE:${startDate}`,
    'RRULE:FREQ=YEARLY',
  ]);
}

describe('a birthday from Divo that has lost X-DIVO-EVENT', () => {
  test('needs a recent year confirmed, since it may be a placeholder', () => {
    expect(buildPlan(buildStrippedExport('20230909')).additions).toMatchObject([
      { event: { isYearKnown: false }, unconfirmedYear: 2023 },
    ]);
  });

  test('keeps a year that is too early to be a placeholder', () => {
    expect(buildPlan(buildStrippedExport('20100909')).additions).toMatchObject([
      { event: { date: '2010-09-09', isYearKnown: true } },
    ]);
  });

  test.each([true, false])('keeps the stored isYearKnown (%s) when its day was corrected', isYearKnown => {
    const plan = buildPlan(buildStrippedExport('20230910'), { existingEvents: [{ ...EVENT, isYearKnown }] });

    expect(plan.differences).toMatchObject([{ fileVersion: { date: '2023-09-10', isYearKnown } }]);
  });
});

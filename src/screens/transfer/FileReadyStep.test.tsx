import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { pressButton } from '../../../tests/support/launchApp';
import { openTransfer } from '../../../tests/support/transferApp';

describe('the notice of omitted ceremonies', () => {
  const NOTICE_PATTERN = /leaves out ceremonies that are over/;
  const EXPORT_TIMEOUT_MS = 100_000;

  async function exportRemembrances(eventCount) {
    const events = Array.from({ length: eventCount }, (_, index) =>
      buildEvent({
        title: `Homi ${index}`,
        type: 'remembrance',
        date: '2010-01-23',
        notes: '🪔'.repeat(500),
      }),
    );
    await openTransfer({ events });
    await pressButton(/^Export your events/);
    await screen.findByText('Save to files', {}, { timeout: EXPORT_TIMEOUT_MS });
  }

  test('is shown when they would exceed the size limit', async () => {
    await exportRemembrances(900);

    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });

  test('is absent for a small file', async () => {
    await exportRemembrances(1);

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});

import { createExportLimiter } from './importLimits';

test('an export is refused once its parts have more bytes than an import takes', () => {
  const limitExport = createExportLimiter(2);
  const text = 'ઝ'.repeat(7_000_000);
  limitExport(text);

  expect(() => limitExport(text)).toThrow('exportTooLarge');
});

import { buildPlan } from '../../../../tests/support/importPlan';
import { buildIcs, readFixture } from '../../../../tests/support/transfer';

test.each([
  ['an empty file', ' \n', 'emptyFile'],
  ['a header with no rows', 'Name,Born', 'emptyFile'],
  ['a backup', readFixture('backup-v1.json'), 'backupFile'],
  ['a PDF', '%PDF-1.7', 'unknownFormat'],
  ['a web page', '<!DOCTYPE html>', 'unknownFormat'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae100000000', 'hex').toString(), 'unknownFormat'],
  ['UTF-16 text', Buffer.from('\uFEFFName\tBorn', 'utf16le').toString(), 'notUtf8'],
  ['a letter', 'Dear Mani,\nSee you soon.', 'noDateColumn'],
  ['a quote that is not closed', 'Name,Born\n"Soli,1951-07-23\nMani,1955-02-14', 'unpairedQuote'],
  ['ditto marks that enclose a row', 'Soli\t1951-07-23\t"\nMani\t1955-02-14\t"', 'unpairedQuote'],
  ['ditto marks in a dash list', 'Mani - " - 3 Feb 1955\nJal - " - 4 Feb 1956', 'unpairedQuote'],
  [
    'ditto marks in the first column of a comma list',
    'Baj,Soli,1951-07-23\n",Mani,1955-02-14\n",Jal,1956-02-04',
    'unpairedQuote',
  ],
  ['a truncated contact', 'BEGIN:VCARD\nFN:Soli', 'damagedContacts'],
  ['contacts with no date', 'BEGIN:VCARD\nFN:Soli\nEND:VCARD', 'noContactDates'],
  ['30,001 rows', 'a,b\n'.repeat(30_001), 'tooManyRows'],
  ['over 2,000,000 cells', 'a,'.repeat(2_000_001), 'tooManyCells'],
  ['an event of over 400,000 lines', buildIcs(['UID:a\n'.repeat(400_000)]), 'tooManyLines'],
])('refuses %s', (_, text, reason) => {
  expect(() => buildPlan(text)).toThrow(reason);
});

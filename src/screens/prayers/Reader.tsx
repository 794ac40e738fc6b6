import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { findBookmark, isUnfinished } from '../../features/prayers/bookmarks';
import { listContents } from '../../features/prayers/contents';
import type { Prayer } from '../../features/prayers/prayerCatalog';
import type { Suggestion } from '../../features/prayers/prayerGroups';
import { buildReading, findRowIndex } from '../../features/prayers/reading';
import { useLivingNames } from '../../hooks/useNaamgrahan';
import { useSetting } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { Bookmark, PrayerPeriod } from '../../types/prayer';
import { StackScreen } from '../shared/StackScreen';
import { ReaderToolbar } from './ReaderToolbar';
import { ReadingList, type ReadingPosition } from './ReadingList';
import { TextSizeButtons } from './TextSizeButtons';

type Props = {
  title: string;
  readingId: string;
  prayers: Prayer[];
  suggestions?: Suggestion[];
  period: PrayerPeriod;
  /** The bookmark that the user chose to resume. Without it, only a reading that began in `period` is resumed. */
  bookmark: Bookmark | undefined;
  /** An icon button at the end of the toolbar. */
  action: ReactNode;
  /** These scroll with the text. */
  listHeader?: ReactElement;
  listFooter?: ReactElement;
  /** Stays visible under the text. */
  footer?: ReactNode;
};

function useReading(prayers: Prayer[], { parsiDate, gahId }: PrayerPeriod, suggestions?: Suggestion[]) {
  const t = useTranslator();
  const livingNames = useLivingNames();
  const rows = buildReading(prayers, { day: parsiDate, gahId, livingNames, t }, suggestions);
  return { rows, contents: listContents(rows) };
}

/** Shows `prayers` as one reading, and keeps a bookmark at the top row on the screen. */
export function Reader({
  title,
  readingId,
  prayers,
  suggestions,
  period,
  bookmark,
  action,
  listHeader,
  listFooter,
  footer,
}: Props) {
  const { bookmarkStore, services } = useRuntime();
  const showToast = useToast();
  const textScale = useSetting('readerTextScale');
  const script = useSetting('prayerScript');
  const { rows, contents } = useReading(prayers, period, suggestions);
  const [jumpCount, setJumpCount] = useState(0);
  const [position, setPosition] = useState((): ReadingPosition => {
    const savedBookmark = bookmark ?? findBookmark(bookmarkStore.getState().bookmarks, readingId, period);
    return {
      rowKey: savedBookmark && isUnfinished(savedBookmark) ? savedBookmark.rowKey : undefined,
      isAtEnd: false,
    };
  });
  const rowIndex = findRowIndex(rows, position.rowKey);
  const rowKey = rows[rowIndex]?.key;
  const progress = position.isAtEnd ? 1 : rowIndex / rows.length;
  useFocusEffect(services.display.keepAwake);

  function jumpToRow(index: number): void {
    setPosition({ rowKey: rows[index]?.key, isAtEnd: false });
    setJumpCount(count => count + 1);
  }

  const announceResumption = useEffectEvent(() => {
    if (rowIndex > 0) {
      showToast('prayers.reader.resumed', undefined, {
        labelKey: 'prayers.reader.restart',
        onPress: () => jumpToRow(0),
      });
    }
  });
  useEffect(() => announceResumption(), []);

  useEffect(() => {
    if (rowKey !== undefined) {
      // A lost bookmark must not interrupt the prayer.
      bookmarkStore
        .saveBookmark({ readingId, period, rowKey, progress })
        .catch(error => console.warn('Saving the bookmark failed', error));
    }
  }, [bookmarkStore, readingId, period, rowKey, progress]);

  return (
    <StackScreen title={title} actions={<TextSizeButtons />} footer={footer}>
      <ReaderToolbar
        contents={contents}
        rowIndex={rowIndex}
        progress={progress}
        action={action}
        onJump={jumpToRow}
      />
      {/* Each part of the key changes the offsets of the rows, so a new list opens at the same row. */}
      <ReadingList
        key={`${jumpCount}:${textScale}:${script}:${rows.length}`}
        rows={rows}
        initialIndex={rowIndex}
        header={listHeader}
        footer={listFooter}
        onPositionChange={setPosition}
        onJump={jumpToRow}
      />
    </StackScreen>
  );
}

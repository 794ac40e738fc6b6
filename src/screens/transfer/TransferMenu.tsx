import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { AppText } from '../../components/atoms/AppText';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useOwnEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import type { ExportKind } from '../../tasks/exportFiles';
import { StackScreen } from '../shared/StackScreen';

type Props = { onExport(kind: ExportKind): void; onImport(): void; onPaste(): void; onRestore(): void };

export function TransferMenu({ onExport, onImport, onPaste, onRestore }: Props) {
  const t = useTranslator();
  const eventCount = useOwnEvents().length;
  const hasEvents = eventCount > 0;
  return (
    <StackScreen title={t('transfer.title')}>
      <ScrollContent>
        <Section title={t('transfer.menu.backupSection')}>
          <ListRow
            isHighlighted
            icon={ShieldCheck}
            title={t('transfer.menu.makeBackup')}
            subtitle={
              hasEvents
                ? t('transfer.menu.backupContents', { count: eventCount })
                : t('transfer.menu.backupWithoutEvents')
            }
            onPress={() => onExport('backup')}
          />
          <ListRow
            icon={ArchiveRestore}
            title={t('transfer.restore.title')}
            subtitle={t('transfer.menu.restoreSubtitle')}
            onPress={onRestore}
          />
        </Section>
        <Section title={t('transfer.menu.importSection')}>
          <ListRow
            icon={CalendarPlus}
            iconColor="personalEvent"
            title={t('transfer.menu.importFile')}
            subtitle={t('transfer.menu.importSubtitle')}
            onPress={onImport}
          />
          <ListRow
            icon={ClipboardPaste}
            iconColor="personalEvent"
            title={t('transfer.paste.title')}
            subtitle={t('transfer.menu.pasteSubtitle')}
            onPress={onPaste}
          />
        </Section>
        <Section title={t('transfer.menu.exportSection')}>
          <AppText variant="secondary" color="textSecondary">
            {t('transfer.menu.exportIntroduction')}
          </AppText>
          <ListRow
            icon={CalendarHeart}
            iconColor="personalEvent"
            title={t('transfer.menu.exportEvents')}
            subtitle={
              hasEvents
                ? t('transfer.menu.exportContents', { count: eventCount })
                : t('transfer.menu.noEventsToExport')
            }
            onPress={hasEvents ? () => onExport('events') : undefined}
          />
          {hasEvents && (
            <ListRow
              icon={FileSpreadsheet}
              iconColor="personalEvent"
              title={t('transfer.menu.exportSpreadsheet')}
              subtitle={t('transfer.menu.exportSpreadsheetSubtitle')}
              onPress={() => onExport('spreadsheet')}
            />
          )}
          <ListRow
            icon={Sparkles}
            iconColor="accent"
            title={t('transfer.menu.exportFestivals')}
            subtitle={t('transfer.menu.exportFestivalsSubtitle')}
            onPress={() => onExport('festivals')}
          />
          <ListRow
            icon={CalendarDays}
            iconColor="accent"
            title={t('transfer.menu.exportRoj')}
            subtitle={t('transfer.menu.exportRojSubtitle')}
            onPress={() => onExport('roj')}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}

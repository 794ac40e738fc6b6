import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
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
import type { ImportKind } from './useTransferFlow';

type Props = { onExport(kind: ExportKind): void; onImport(kind: ImportKind): void };

export function TransferMenu({ onExport, onImport }: Props) {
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
            onPress={() => onImport('backup')}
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
        <Section title={t('transfer.menu.importSection')}>
          <ListRow
            icon={CalendarPlus}
            iconColor="personalEvent"
            title={t('transfer.import.title')}
            subtitle={t('transfer.menu.importSubtitle')}
            onPress={() => onImport('calendar')}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}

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
import { useEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import type { ExportKind } from '../../tasks/exportFiles';
import { StackScreen } from '../shared/StackScreen';
import { SCREEN_TITLE } from './transferText';
import type { ImportKind } from './useTransferFlow';

type Props = { onExport(kind: ExportKind): void; onImport(kind: ImportKind): void };

export function TransferMenu({ onExport, onImport }: Props) {
  const t = useTranslator();
  const eventCount = useEvents().length;
  const hasEvents = eventCount > 0;
  return (
    <StackScreen title={SCREEN_TITLE}>
      <ScrollContent>
        <Section title="Backup">
          <ListRow
            isHighlighted
            icon={ShieldCheck}
            title="Make a backup"
            subtitle={
              hasEvents
                ? t('transfer.menu.backupContents', { count: eventCount })
                : 'Your reminders and settings'
            }
            onPress={() => onExport('backup')}
          />
          <ListRow
            icon={ArchiveRestore}
            title="Restore a backup"
            subtitle="Nothing on this phone is deleted"
            onPress={() => onImport('backup')}
          />
        </Section>
        <Section title="Export">
          <AppText variant="secondary" color="textSecondary">
            See Divo’s dates in Google Calendar, Apple Calendar or Outlook.
          </AppText>
          <ListRow
            icon={CalendarHeart}
            iconColor="personalEvent"
            title="Export your events"
            subtitle={
              hasEvents
                ? t('transfer.menu.exportContents', { count: eventCount })
                : 'Add an event in Agenda first'
            }
            onPress={hasEvents ? () => onExport('events') : undefined}
          />
          <ListRow
            icon={Sparkles}
            iconColor="accent"
            title="Export festivals"
            subtitle="Holy days, every year"
            onPress={() => onExport('festivals')}
          />
          <ListRow
            icon={CalendarDays}
            iconColor="accent"
            title="Export the daily Roj"
            subtitle="Roj and Mah for the year ahead"
            onPress={() => onExport('roj')}
          />
        </Section>
        <Section title="Import">
          <ListRow
            icon={CalendarPlus}
            iconColor="personalEvent"
            title="Import a calendar"
            subtitle="Dates from an .ics file"
            onPress={() => onImport('calendar')}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}

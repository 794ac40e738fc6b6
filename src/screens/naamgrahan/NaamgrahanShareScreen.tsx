import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Notice } from '../../components/molecules/Notice';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { SelectField } from '../../components/organisms/SelectField';
import { findObservance, hasSchedule } from '../../features/events/remembranceSchedule';
import {
  buildNaamgrahanDocument,
  convertToPrintDocument,
  formatAsMessage,
} from '../../features/naamgrahan/naamgrahanDocument';
import { buildBajRequest, buildMuktadRequest, findNextBaj } from '../../features/naamgrahan/prayerRequests';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { useDeviceToday, useHourFormat } from '../../hooks/useClock';
import { useEvents } from '../../hooks/useEvents';
import { useNaamgrahan } from '../../hooks/useNaamgrahan';
import { useFestivalSettings, useSetting } from '../../hooks/useSettings';
import { useShareText } from '../../hooks/useShareText';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { PdfButtons } from '../shared/PdfButtons';
import { StackScreen } from '../shared/StackScreen';
import { DocumentPreview } from './DocumentPreview';

const DOCUMENT_KINDS = ['list', 'baj', 'muktad'] as const;
const NEW_REMEMBRANCE = { type: 'remembrance' } as const;

/** With no `observanceId`, the next Baj of the event is meant. */
type BajChoice = { eventId: string; observanceId?: string };

type BajFieldProps = {
  remembrances: EventContent[];
  eventId: string | null;
  onChange(eventId: string): void;
};

function BajField({ remembrances, eventId, onChange }: BajFieldProps) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return remembrances.length > 0 ? (
    <SelectField
      label={t('naamgrahan.share.whoseBaj')}
      options={remembrances.map(({ id, title }) => ({ value: id, label: title }))}
      value={eventId}
      onChange={onChange}
    />
  ) : (
    <Notice
      message={t('naamgrahan.share.noRemembrance')}
      action={{
        label: t('naamgrahan.share.addRemembrance'),
        onPress: () => navigate('EventEditor', { initialValues: NEW_REMEMBRANCE }),
      }}
    />
  );
}

export function NaamgrahanShareScreen({ navigation, route }: ScreenProps<'NaamgrahanShare'>) {
  const t = useTranslator();
  const today = useDeviceToday();
  const hourFormat = useHourFormat();
  const festivalSettings = useFestivalSettings();
  const printSettings = { city: useSetting('city'), language: useSetting('language') };
  const shareText = useShareText();
  const entries = useNaamgrahan();
  const remembrances = useEvents().filter(hasSchedule);
  const [kind, setKind] = useState<(typeof DOCUMENT_KINDS)[number]>(route.params ? 'baj' : 'list');
  const [bajChoice, setBajChoice] = useState<BajChoice | undefined>(route.params);

  const event = remembrances.find(({ id }) => id === bajChoice?.eventId);
  const observance =
    event &&
    (bajChoice?.observanceId ? findObservance(event, bajChoice.observanceId) : findNextBaj(event, today));
  const preamble = {
    list: { title: t('naamgrahan.title'), lines: [] },
    baj: event && observance && buildBajRequest({ event, observance }, entries, hourFormat, t),
    muktad: buildMuktadRequest(festivalSettings, today, t),
  }[kind];
  const document = preamble && buildNaamgrahanDocument(preamble, entries, t);

  return (
    <StackScreen
      title={t('naamgrahan.share.title')}
      footer={
        document && (
          <Button
            label={t('naamgrahan.share.message')}
            icon={Share}
            onPress={() => shareText(formatAsMessage(document, t))}
          />
        )
      }
    >
      <ScrollContent>
        <ChipGroup
          label={t('naamgrahan.share.kindLabel')}
          options={DOCUMENT_KINDS.map(value => ({ value, label: t(`naamgrahan.share.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        {kind === 'baj' && (
          <BajField
            remembrances={remembrances}
            eventId={event?.id ?? null}
            onChange={eventId => setBajChoice({ eventId })}
          />
        )}
        {entries.length === 0 && (
          <Notice
            message={t('naamgrahan.share.noNames')}
            action={{
              label: t('naamgrahan.editor.newTitle'),
              onPress: () => navigation.navigate('NaamgrahanEditor', { eventId: event?.id }),
            }}
          />
        )}
        {document && (
          <>
            <DocumentPreview {...document} />
            <PdfButtons
              variant="secondary"
              buildDocument={() => convertToPrintDocument(document, printSettings)}
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

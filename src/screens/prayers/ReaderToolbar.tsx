import Languages from 'lucide-react-native/icons/languages';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import type { Option } from '../../components/molecules/ChipGroup';
import { OptionSheet } from '../../components/organisms/OptionSheet';
import type { ContentsEntry } from '../../features/prayers/contents';
import { joinDetails } from '../../features/text';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { PrayerScript } from '../../types/prayer';
import { listPrayerScriptOptions } from '../shared/settingOptions';
import { convertToPercent, ProgressTrack } from './ProgressTrack';
import { getLineText } from './VerseLine';

type ContentsProps = { contents: ContentsEntry[]; rowIndex: number; onJump(rowIndex: number): void };

function describeEntry(
  { row, rowIndex }: ContentsEntry,
  script: PrayerScript,
  t: Translator,
): Option<number> {
  return row.kind === 'line'
    ? {
        value: rowIndex,
        label: t('prayers.reader.verse', { number: row.verseNumber ?? 1 }),
        description: getLineText(row, script),
      }
    : { value: rowIndex, label: row.text };
}

function ContentsButton({ contents, rowIndex, onJump }: ContentsProps) {
  const t = useTranslator();
  const script = useSetting('prayerScript');
  const [isOpen, setIsOpen] = useState(false);
  const currentEntry = contents.filter(entry => entry.rowIndex <= rowIndex).at(-1);
  const currentLabel = currentEntry && describeEntry(currentEntry, script, t).label;
  return (
    <>
      <Touchable
        aria-label={joinDetails(t('prayers.reader.contents'), currentLabel)}
        fill="surface"
        onPress={() => setIsOpen(true)}
        style={styles.contentsButton}
      >
        <Icon icon={List} />
        <View style={styles.contentsText}>
          <AppText variant="secondaryStrong" color="brand" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {t('prayers.reader.contents')}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {currentLabel}
          </AppText>
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('prayers.reader.contents')}
          options={contents.map(entry => describeEntry(entry, script, t))}
          value={currentEntry?.rowIndex ?? null}
          onSelect={onJump}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ScriptButton() {
  const t = useTranslator();
  const script = useSetting('prayerScript');
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Languages} label={t('prayers.reader.script')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('prayers.reader.script')}
          options={listPrayerScriptOptions(t)}
          value={script}
          onSelect={prayerScript => void updateSettings({ prayerScript })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The contents, the script and one further `action`, above the progress of the reading. */
export function ReaderToolbar({
  progress,
  action,
  ...contentsProps
}: ContentsProps & { progress: number; action: ReactNode }) {
  const t = useTranslator();
  return (
    <View style={styles.toolbar}>
      <Row>
        <ContentsButton {...contentsProps} />
        <ScriptButton />
        {action}
      </Row>
      <ProgressTrack
        accessible
        role="progressbar"
        aria-label={t('prayers.reader.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={convertToPercent(progress)}
        progress={progress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.md },
  contentsButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  contentsText: { flex: 1 },
});

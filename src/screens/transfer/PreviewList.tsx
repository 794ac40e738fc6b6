import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { DateBadge, IconBadge } from '../../components/atoms/Badge';
import { Card } from '../../components/atoms/Card';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ListContent } from '../../components/organisms/ScrollContent';
import type { MessageName } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';

type PreviewGroup<Item> = { id: MessageName<'transfer.groups'>; items: Item[] };

type Props<Item> = {
  title: string;
  message: string;
  /** The user sees one group at a time. Empty groups are hidden. */
  groups: readonly PreviewGroup<Item>[];
  renderItem(item: Item): ReactElement;
  /** Shown above the `items` of the visible group. */
  renderGroupActions?(items: Item[]): ReactNode;
  /** The choices, between the summary and the list. */
  children: ReactNode;
};

/** Shows what an import or a restore will do, before anything is stored. */
export function PreviewList<Item>({
  title,
  message,
  groups,
  renderItem,
  renderGroupActions,
  children,
}: Props<Item>) {
  const t = useTranslator();
  const visibleGroups = groups.filter(group => group.items.length > 0);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedGroup = visibleGroups.find(({ id }) => id === selectedId) ?? visibleGroups[0];
  const options = visibleGroups.map(({ id, items }) => ({
    value: id,
    label: t(`transfer.groups.${id}`, { itemCount: items.length }),
  }));
  return (
    <ListContent
      tabIndex={0}
      data={selectedGroup?.items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card fill="brandFill" style={styles.summary}>
            <AppText role="heading" variant="heading" color="onBrandFill">
              {title}
            </AppText>
            <AppText variant="secondary" color="onBrandFill">
              {message}
            </AppText>
          </Card>
          {children}
          {options.length === 1 && options.map(({ value, label }) => <Section key={value} title={label} />)}
          {options.length > 1 && (
            <View style={styles.groups}>
              <ChipGroup
                label={t('transfer.groupLabel')}
                options={options}
                value={selectedGroup?.id}
                onChange={setSelectedId}
              />
            </View>
          )}
          {renderGroupActions?.(selectedGroup?.items ?? [])}
        </View>
      }
    />
  );
}

export function PreviewMessages({ messages }: { messages: string[] }) {
  return messages.map((message, index) => (
    <AppText key={index} variant="secondary" color="accent">
      {message}
    </AppText>
  ));
}

type RowProps = { title: string; date: IsoDate | null; details?: string; messages?: string[] };

export function PreviewRow({ title, date, details, messages = [] }: RowProps) {
  const t = useTranslator();
  const badge = date ? (
    <DateBadge date={date} color="personalEvent" />
  ) : (
    <IconBadge icon={FileX} color="textSecondary" />
  );
  return (
    <ListRow accessible title={title || t('transfer.untitledEvent')} subtitle={details} leading={badge}>
      <PreviewMessages messages={messages} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  summary: { padding: spacing.lg, gap: spacing.xxs, borderRadius: radius.lg },
  groups: { marginVertical: spacing.xs },
});

import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { SelectField } from '../../components/organisms/SelectField';
import { joinDetails } from '../../features/text';
import { hasRequiredColumns } from '../../features/transfer/spreadsheet/columnRoles';
import {
  COLUMN_ROLES,
  type Column,
  type ColumnRole,
} from '../../features/transfer/spreadsheet/spreadsheetTypes';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';

type Props = { columns: Column[]; onConfirm(roles: ColumnRole[]): void };

/** Asks what each column of a spreadsheet holds. Empty columns are not shown. */
export function ColumnsStep({ columns, onConfirm }: Props) {
  const t = useTranslator();
  const [roles, setRoles] = useState(() => columns.map(({ role }) => role));
  const isComplete = hasRequiredColumns(roles);
  const options = COLUMN_ROLES.map(role => ({ value: role, label: t(`transfer.columns.roles.${role}`) }));
  return (
    <StackScreen
      title={t('transfer.import.title')}
      footer={
        <>
          {!isComplete && <Notice message={t('transfer.columns.incomplete')} />}
          <Button
            label={t('transfer.import.continue')}
            isDisabled={!isComplete}
            onPress={() => onConfirm(roles)}
          />
        </>
      }
    >
      <ScrollContent>
        <AppText role="heading" variant="heading">
          {t('transfer.columns.question')}
        </AppText>
        {columns.map(
          ({ header, examples }, columnIndex) =>
            examples.length > 0 && (
              <SelectField
                key={columnIndex}
                label={header || t('transfer.columns.column', { columnNumber: columnIndex + 1 })}
                hint={joinDetails(...examples)}
                options={options}
                value={roles[columnIndex] ?? null}
                onChange={newRole =>
                  setRoles(roles.map((role, index) => (index === columnIndex ? newRole : role)))
                }
              />
            ),
        )}
      </ScrollContent>
    </StackScreen>
  );
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { formatDate } from '../../features/calendar/dateFormat';
import type { ImportPlan } from '../../features/transfer/import/importTypes';
import {
  DATE_ORDERS,
  type ColumnRole,
  type SpreadsheetAnswers,
} from '../../features/transfer/spreadsheet/spreadsheetTypes';
import { useTranslator } from '../../i18n/useTranslator';
import type { ImportResult } from '../../tasks/importFiles';
import { ColumnsStep } from './ColumnsStep';
import { ImportPreview } from './ImportPreview';
import { PromptStep } from './PromptStep';

type Props = {
  plan: ImportPlan;
  onAnswer(answers: SpreadsheetAnswers): void;
  onEdit(): void;
  onSaved(result: ImportResult): void;
  onClose(): void;
};

/** Asks the question that a spreadsheet leaves open, or else shows the preview. */
export function ImportStep({ plan, onAnswer, ...previewProps }: Props) {
  const t = useTranslator();
  const [isChangingColumns, setIsChangingColumns] = useState(false);
  const { columns = [], question } = plan.spreadsheet ?? {};

  function confirmRoles(roles: ColumnRole[]): void {
    setIsChangingColumns(false);
    onAnswer({ roles });
  }

  if (isChangingColumns || question?.kind === 'columns') {
    return <ColumnsStep columns={columns} onConfirm={confirmRoles} />;
  }
  if (question) {
    return (
      <PromptStep
        icon={CalendarDays}
        screenTitleKey="transfer.import.title"
        title={t('transfer.dateOrder.question', { text: question.cellText })}
        message={t('transfer.dateOrder.message', { title: question.title })}
      >
        {DATE_ORDERS.map(dateOrder => (
          <Button
            key={dateOrder}
            variant="secondary"
            label={formatDate(question.dates[dateOrder], 'dayAndMonth', t)}
            onPress={() => onAnswer({ dateOrder })}
          />
        ))}
      </PromptStep>
    );
  }
  return <ImportPreview plan={plan} {...previewProps} onChangeColumns={() => setIsChangingColumns(true)} />;
}

import { DeleteButton } from '../../components/organisms/DeleteButton';
import { useTranslator } from '../../i18n/useTranslator';

export function DeleteEventButton({ title, onConfirm }: { title: string; onConfirm(): void }) {
  const t = useTranslator();
  return (
    <DeleteButton
      label={t('editor.deletion.open')}
      title={t('editor.deletion.title')}
      message={t('editor.deletion.message', { title })}
      confirmLabel={t('editor.deletion.confirm')}
      cancelLabel={t('editor.deletion.cancel')}
      onConfirm={onConfirm}
    />
  );
}

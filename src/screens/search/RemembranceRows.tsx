import { ListRow } from '../../components/molecules/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';

export function RemembranceStartRow() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      title={t('remembrance.start.title')}
      subtitle={t('remembrance.start.subtitle')}
      onPress={() => navigate('RemembranceStart')}
    />
  );
}

export function NaamgrahanRow() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      title={t('naamgrahan.title')}
      subtitle={t('naamgrahan.subtitle')}
      onPress={() => navigate('Naamgrahan')}
    />
  );
}

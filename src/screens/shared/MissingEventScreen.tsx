import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Button } from '../../components/atoms/Button';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from './StackScreen';

export function MissingEventScreen() {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <StackScreen title={t('events.missing.screenTitle')}>
      <ScrollContent>
        <Prompt icon={CalendarOff} title={t('events.missing.title')} message={t('events.missing.message')}>
          <Button
            label={t('events.missing.openAgenda')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Agenda' })}
          />
        </Prompt>
      </ScrollContent>
    </StackScreen>
  );
}

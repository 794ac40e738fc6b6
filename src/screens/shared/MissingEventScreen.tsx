import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Button } from '../../components/atoms/Button';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StackScreen } from './StackScreen';

export function MissingEventScreen() {
  const navigation = useAppNavigation();
  return (
    <StackScreen title="Event">
      <ScrollContent>
        <Prompt
          icon={CalendarOff}
          title="This event is no longer here"
          message="It was deleted, or it belongs to an account that is signed out."
        >
          <Button label="Open Agenda" onPress={() => navigation.popTo('Tabs', { screen: 'Agenda' })} />
        </Prompt>
      </ScrollContent>
    </StackScreen>
  );
}

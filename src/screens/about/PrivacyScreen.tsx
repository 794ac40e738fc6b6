import { ScrollContent } from '../../components/organisms/ScrollContent';
import { StackScreen } from '../shared/StackScreen';
import { TextSections } from './TextSections';

const PRIVACY_TEXT = {
  'Without an account': [
    'Your events and settings stay on this phone, and in your phone’s own backup if you have turned that on. Divo sends them nowhere. It has no advertising and no tracking.',
  ],
  'With an account': [
    'Your e-mail address and your events, with their notes and reminders, are stored with Google Firebase so that they reach your other phones. They are encrypted on the way and in storage, and no other user can read them. They are not end-to-end encrypted, so those who run Divo’s server could.',
    'Your city and your other settings are not uploaded. Google’s servers log your internet address.',
  ],
  'Your location': [
    'It is read only when you tap “Use my location”, to find the nearest city. It is never saved or sent.',
  ],
  'Widgets, reminders and files': [
    'Widgets and reminders show event titles to anyone who can see your screen. A backup or calendar file can be read by anyone you give it to.',
  ],
  'Deleting your data': [
    'Open More, then Account, then Delete account. That erases your account and its events from the server and from this phone. Your other phones keep their copy until you sign out there.',
    'Removing the app erases everything that it kept on the phone. Your phone’s own backup, and any files that you exported, are not erased.',
  ],
};

export function PrivacyScreen() {
  return (
    <StackScreen title="Privacy">
      <ScrollContent>
        <TextSections paragraphsByTitle={PRIVACY_TEXT} />
      </ScrollContent>
    </StackScreen>
  );
}

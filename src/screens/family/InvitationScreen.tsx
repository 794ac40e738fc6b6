import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Notice } from '../../components/molecules/Notice';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { INVITATION_LIFETIME_DAYS } from '../../features/family/familyLimits';
import { displayNameSchema } from '../../features/family/familySchemas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFamilyState } from '../../hooks/useFamily';
import { useShareText } from '../../hooks/useShareText';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { radius, spacing } from '../../theme/metrics';
import { StackScreen } from '../shared/StackScreen';
import { useAccountForm } from '../shared/useAccountForm';
import { NameField } from './NameField';

type Invitation = { code: string; name: string };

function NameStep({ onCreated }: { onCreated(invitation: Invitation): void }) {
  const t = useTranslator();
  const { family } = useRuntime().account;
  const form = useAccountForm({
    schema: displayNameSchema,
    initialValues: { displayName: useFamilyState(state => state.choices.displayName) },
    async onSubmit(values) {
      const { code } = await family.createInvitation(values);
      onCreated({ code, name: values.displayName.trim() });
    },
  });
  return (
    <>
      <NameField
        {...form.getFieldProps('displayName')}
        hint={t('family.invitation.nameHint')}
        onSubmitEditing={form.submitForm}
      />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button label={t('family.invitation.create')} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

function CodeStep({ invitation }: { invitation: Invitation }) {
  const t = useTranslator();
  const { goBack } = useAppNavigation();
  const shareText = useShareText();
  const count = INVITATION_LIFETIME_DAYS;
  return (
    <>
      <Card fill="brandFill" style={styles.codeCard}>
        <AppText variant="secondaryStrong" color="onBrandFill" isCentered>
          {t('family.code.label')}
        </AppText>
        <AppText selectable variant="title" color="accentFill" isCentered>
          {invitation.code}
        </AppText>
        <AppText variant="secondary" color="onBrandFill" isCentered>
          {t('family.invitation.validity', { count })}
        </AppText>
      </Card>
      <AppText color="textSecondary">{t('family.invitation.instructions')}</AppText>
      <Button
        label={t('family.invitation.send')}
        icon={Share}
        onPress={() => shareText(t('family.invitation.message', { ...invitation, count }))}
      />
      <Button label={t('common.done')} variant="text" onPress={goBack} />
    </>
  );
}

export function InvitationScreen() {
  const t = useTranslator();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  return (
    <StackScreen title={t('family.invitation.title')}>
      <ScrollContent>
        {invitation ? <CodeStep invitation={invitation} /> : <NameStep onCreated={setInvitation} />}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ codeCard: { paddingVertical: spacing.lg, borderRadius: radius.lg } });

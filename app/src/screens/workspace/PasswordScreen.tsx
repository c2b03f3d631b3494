import { useNavigation } from '@react-navigation/native';
import { authApi, PASSWORD_HINT, passwordChangeInput } from '@support/domain';
import { FormField } from '../../components/form';
import { SaveButton, Scroll, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useSaveForm } from '../../hooks/useSaveForm';
import { showToast } from '../../stores/feedback';
import { Page } from '../shell/Page';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function PasswordScreen() {
  const navigation = useNavigation();
  const change = useCommand(authApi.changePassword);
  const { control, saving, setFocus } = useSaveForm({
    schema: passwordChangeInput,
    initial: { currentPassword: '', newPassword: '' },
    save: (body) => change.run({ body }),
    onSaved() {
      showToast({ text: 'Password changed' });
      navigation.goBack();
    },
  });

  return (
    <Page title="Change password">
      <Scroll>
        <Section>
          <FormField
            {...SECRET}
            control={control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            autoFocus
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <FormField
            {...SECRET}
            control={control}
            name="newPassword"
            label="New password"
            autoComplete="new-password"
            hint={`${PASSWORD_HINT} Your other devices will be signed out.`}
            onSubmitEditing={saving.onPress}
          />
          <SaveButton label="Change password" {...saving} />
        </Section>
      </Scroll>
    </Page>
  );
}

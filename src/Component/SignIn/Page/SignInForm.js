import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  IconButton,
  Notice,
  TextField,
} from '../../../Control';
import { selectSignOutMessage } from '../../../Redux/Session/sessionSelectors';
import { signIn } from '../../../Redux/Session/sessionThunks';
import { ROUTES } from '../../../routeNames';
import { SPACING } from '../../../Themes';
import { openWebPage } from '../../../Utils/links';

const EMAIL_RULES = {
  validate: email => email.trim() !== '' || 'Enter your email.',
};
const PASSWORD_RULES = { required: 'Enter your password.' };

const SignInForm = ({ serverUrl, onServerRequired }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const signOutMessage = useSelector(selectSignOutMessage);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control });
  const errorMessage = errors.root?.message;

  const requireServer = action => (serverUrl ? action : onServerRequired);

  const submit = handleSubmit(async ({ email, password }) => {
    try {
      await dispatch(signIn({ email, password }));
    } catch (error) {
      setError('root', { message: error.message });
    }
  });

  const openPasswordReset = () => openWebPage(`${serverUrl}/forgot-password`);

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="headline">
        Sign in
      </AppText>
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      {Boolean(signOutMessage && !errorMessage) && (
        <Notice tone="warning" message={signOutMessage} />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        rules={EMAIL_RULES}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <View>
        <TextField
          control={control}
          name="password"
          label="Password"
          rules={PASSWORD_RULES}
          secureTextEntry={!isPasswordShown}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={isSubmitting ? undefined : requireServer(submit)}
          trailing={
            <IconButton
              icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordShown ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
        <Button
          variant="text"
          size="small"
          label="Forgot password?"
          onPress={requireServer(openPasswordReset)}
          style={styles.forgotPassword}
        />
      </View>
      <Button
        label="Sign in"
        loading={isSubmitting}
        onPress={requireServer(submit)}
      />
      <Button
        variant="secondary"
        icon="web"
        label="Use the sign-in page"
        onPress={requireServer(() =>
          navigation.navigate(ROUTES.HOSTED_SIGN_IN),
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 20 },
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
});

export default SignInForm;

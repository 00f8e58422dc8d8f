import { type ComponentProps, type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/layout';
import { MIN_PASSWORD } from '../../domain/cloud/credentials';
import { useTranslation } from '../../hooks/useTranslation';
import { PasswordField } from './PasswordField';
import { type CredentialsJob, useCredentialsForm } from './useCredentialsForm';

export type SubmitButton = Pick<
  ComponentProps<typeof Button>,
  'label' | 'look'
>;

interface Props<Answer> extends CredentialsJob<Answer> {
  submitButton?: SubmitButton;
}

/** On the lock screen, a saved password would open the book for whoever holds the phone. */
const NO_AUTOFILL = {
  autoComplete: 'off',
  importantForAutofill: 'no',
} as const;

export function CredentialsForm<Answer>({
  submitButton,
  ...job
}: Props<Answer>): ReactNode {
  const { t } = useTranslation();
  const { phase, error, bind, submit, cancel } = useCredentialsForm(job);
  const password = useRef<TextInput>(null);
  const { use } = job;
  const busy = phase !== 'typing';
  const hasPassword = use !== 'reset';
  return (
    <View style={styles.form}>
      <Field
        {...bind('email')}
        label={t('cloud.email')}
        inputMode="email"
        autoComplete="email"
        {...(job.isLocked && NO_AUTOFILL)}
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={busy}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={hasPassword ? () => password.current?.focus() : submit}
      />
      {hasPassword && (
        <PasswordField
          {...bind('password')}
          ref={password}
          hint={
            use === 'create'
              ? t('cloud.newPasswordHint', { count: MIN_PASSWORD })
              : undefined
          }
          autoComplete={use === 'create' ? 'new-password' : 'current-password'}
          {...(job.isLocked && NO_AUTOFILL)}
          readOnly={busy}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
      <Notice kind="error" message={error} />
      <Button
        label={t(`cloud.${use}.${busy ? 'waiting' : 'submit'}`)}
        {...submitButton}
        busy={busy}
        onPress={submit}
      />
      {phase === 'asking' && (
        <Button look="outline" label={t('common.cancel')} onPress={cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
});

import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { type Field, fieldStyle, Labelled } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../constants/colors';
import { sizes } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

type Props = Omit<ComponentProps<typeof Field>, 'label' | 'compact'>;

export function PasswordField({ hint, error, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const label = t('cloud.password');
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          style={[fieldStyle, styles.input, Boolean(error) && styles.refused]}
          {...input}
        />
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'cloud.hidePassword' : 'cloud.showPassword')}
          tone="secondary"
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingRight: sizes.touch },
  refused: { borderColor: colors.moneyOut },
  eye: { position: 'absolute', right: 0 },
});

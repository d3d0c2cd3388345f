import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface SignInStepProps {
  icon: IconName;
  heading: string;
  intro: string;
  error: unknown;
  submit: ButtonProps;
  children: ReactNode;
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', paddingVertical: space.lg },
  pill: { borderRadius: 30 },
});

export function SignInStep({
  icon,
  heading,
  intro,
  error,
  submit,
  children,
}: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm" style={styles.top}>
        <Icon name={icon} size={56} color="brand" />
        <Text variant="figure" center role="heading" aria-level={2}>
          {heading}
        </Text>
        <Text color="secondary" center>
          {intro}
        </Text>
      </Column>
      {children}
      <FormError
        error={error}
        messages={t('account.signIn.refusals', { returnObjects: true })}
      />
      <Button {...submit} style={styles.pill} />
    </>
  );
}

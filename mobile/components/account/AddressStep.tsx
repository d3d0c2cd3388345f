import { joiResolver } from '@hookform/resolvers/joi';
import { contactOf } from '@villa/domain/contacts';
import { addressFieldSchema } from '@villa/domain/schemas/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { useSendCode, type SentCode } from '@/hooks/account/useSignIn';
import { SignInStep } from './SignInStep';

interface AddressStepProps {
  address: string;
  onSent: (sent: SentCode) => void;
}

export function AddressStep({
  address,
  onSent,
}: AddressStepProps): ReactElement {
  const { t } = useTranslation();
  const send = useSendCode(onSent);
  const { control, handleSubmit } = useForm({
    resolver: joiResolver(addressFieldSchema),
    defaultValues: { address },
  });
  const submit = handleSubmit(
    (values) => !send.isPending && send.mutate(contactOf(values.address)),
  );
  return (
    <SignInStep
      icon="home"
      heading={t('account.signIn.heading')}
      intro={t('account.signIn.intro')}
      error={send.error}
      submit={{
        label: t('account.signIn.send'),
        loading: send.isPending,
        onPress: submit,
      }}
    >
      <FormTextField
        control={control}
        name="address"
        label={t('account.signIn.address')}
        invalid={t('account.signIn.badAddress')}
        placeholder="010-1234-5678"
        keyboardType="email-address"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </SignInStep>
  );
}

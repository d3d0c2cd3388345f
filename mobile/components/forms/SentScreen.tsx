import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation';

interface SentScreenProps {
  title: string;
  hint: string;
  children?: ReactNode;
}

/** Takes a form's place once it has been sent. */
export function SentScreen({
  title,
  hint,
  children,
}: SentScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.done')} onPress={goBack} />}>
      <EmptyState icon="checkmark-circle" title={title} hint={hint} />
      {children}
    </Screen>
  );
}

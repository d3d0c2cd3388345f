import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { ConsultationList } from '@/components/consultations/ConsultationList';

export default function ConsultationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { box } = useLocalSearchParams<{ box?: string }>();
  return (
    <AccountGate title={t('consultations.title')}>
      {({ role }) => (
        <ConsultationList
          firstBox={
            box === 'received' || role === 'lister' ? 'received' : 'sent'
          }
        />
      )}
    </AccountGate>
  );
}

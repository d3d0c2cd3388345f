import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OTHER_ACCOUNT, toFailure } from '@/lib/failure';
import { Notice } from './Notice';

interface FormErrorProps {
  error: unknown;
  /** Wording of the form's own, by the server's `code` or by failure kind. */
  messages?: Record<string, string>;
}

/** Says why a request failed, and draws nothing while there is no error. */
export function FormError({
  error,
  messages,
}: FormErrorProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const { kind, code } = toFailure(error);
  if (code === OTHER_ACCOUNT)
    return <Notice tone="caution" text={t('common.otherAccount')} />;
  const message = messages?.[code ?? kind] ?? messages?.[kind];
  if (message) return <Notice tone="danger" text={message} />;
  return (
    <Notice
      tone="danger"
      title={t(`common.failure.${kind}.title`)}
      text={t(`common.failure.${kind}.hint`)}
    />
  );
}

import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';

interface SubmitBarProps {
  label: string;
  onPress: () => void;
  request: { isPending: boolean; error: unknown };
  messages?: Record<string, string>;
  disabled?: boolean;
}

/** A form's footer, where a failure is seen however far the fields are scrolled. */
export function SubmitBar({
  request,
  messages,
  ...button
}: SubmitBarProps): ReactElement {
  return (
    <>
      <FormError error={request.error} messages={messages} />
      <Button {...button} loading={request.isPending} />
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label and note of a control that is not a text field. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps): ReactElement {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="small" bold>
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text
          variant="small"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'secondary'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

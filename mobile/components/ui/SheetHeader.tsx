import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  /** Leaves more room for what the sheet covers. */
  compact?: boolean;
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.sm },
  roomy: { paddingVertical: space.sm },
  title: { flex: 1 },
});

export function SheetHeader({
  title,
  onClose,
  compact,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={[styles.header, !compact && styles.roomy]}>
      <Text
        bold={compact}
        variant={compact ? 'body' : 'heading'}
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        variant="plain"
        label={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );
}

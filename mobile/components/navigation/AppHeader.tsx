import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

interface AppHeaderProps {
  title: string | undefined;
  left: ReactNode;
  right: ReactNode;
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    height: size.bar,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  corner: { minWidth: size.touch },
  title: { flex: 1 },
}));

export function AppHeader({
  title,
  left,
  right,
}: AppHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <View style={styles.corner}>{left}</View>
      <Text
        variant="title"
        color="brandText"
        center
        role={title ? 'heading' : undefined}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.corner}>{right}</View>
    </Row>
  );
}

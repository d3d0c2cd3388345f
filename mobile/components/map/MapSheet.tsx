import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

interface MapSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Leaves drags on the content to a list inside it. */
  scrolls?: boolean;
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    boxShadow: shadow,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
}));

function Grip(): ReactElement {
  return <View style={useStyles().grip} />;
}

/** A sheet that leaves the map above it in use. */
export function MapSheet({
  title,
  onClose,
  children,
  scrolls,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheet
      enablePanDownToClose
      enableContentPanningGesture={!scrolls}
      enableOverDrag={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={Grip}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetView>
        <Row style={styles.header}>
          <Text
            bold
            role="heading"
            aria-level={2}
            numberOfLines={2}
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
        {children}
      </BottomSheetView>
    </BottomSheet>
  );
}

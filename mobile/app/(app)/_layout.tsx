import {
  getDrawerStatusFromState,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import { size } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useWideScreen } from '@/hooks/useWideScreen';

export default function DrawerLayout(): ReactElement {
  const { colors } = useTheme();
  const wide = useWideScreen();

  const menu = ({
    state,
    navigation,
  }: DrawerContentComponentProps): ReactElement => (
    <DrawerMenu
      isOpen={wide || getDrawerStatusFromState(state) === 'open'}
      onClose={() => navigation.closeDrawer()}
    />
  );

  return (
    <Drawer
      drawerContent={menu}
      screenOptions={{
        headerShown: false,
        // An edge swipe would fight the map and the charts.
        swipeEdgeWidth: 0,
        drawerType: wide ? 'permanent' : 'front',
        drawerStyle: { width: size.drawer },
        overlayColor: colors.scrim,
      }}
    />
  );
}

import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

/** True when the drawer fits beside the content. */
export function useWideScreen(): boolean {
  return useWindowDimensions().width >= size.drawer + size.content;
}

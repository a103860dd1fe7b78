import { useWindowDimensions } from 'react-native';
import { measure, useTextScale } from '@/theme';

const RAIL = 80;
const WITH_LABELS = 176;
const ICONS_ONLY = 57;

interface SidebarWidths {
  rail: number;
  weekend: number;
  /** Without room for labels, a weekend's screens show only its icons, and no rail. */
  hasLabels: boolean;
  /** What the sidebar leaves for a weekend's screen. */
  screen: number;
}

export function useSidebarWidths(): SidebarWidths {
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const [rail, labelled] = [RAIL * scale, WITH_LABELS * scale];
  const hasLabels = width - rail - labelled >= measure.wide;
  const taken = hasLabels ? rail + labelled : ICONS_ONLY;
  return {
    rail,
    weekend: hasLabels ? labelled : ICONS_ONLY,
    hasLabels,
    screen: width < measure.wide ? width : width - taken,
  };
}

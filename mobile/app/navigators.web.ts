// The library's navigators bring headers, transitions and native screens, none of which this app uses in a browser.
import { createNavigatorFactory } from '@react-navigation/native';
import { PlainStack, PlainTabs } from '@/components/shell/PlainNavigators';

export const createStack = createNavigatorFactory(PlainStack);
export const createTabs = createNavigatorFactory(PlainTabs);

export { TabNavigator as default } from '@/shell/tab-navigator';

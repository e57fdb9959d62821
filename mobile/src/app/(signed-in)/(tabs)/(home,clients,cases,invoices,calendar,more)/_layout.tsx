export { TabStackLayout as default } from '@/features/shell/layouts/TabStackLayout';
export { TAB_ANCHORS as unstable_settings } from '@/navigation/tabs';

export { ViewerTabs as default } from '../../../../../src/navigation/TabLayouts';

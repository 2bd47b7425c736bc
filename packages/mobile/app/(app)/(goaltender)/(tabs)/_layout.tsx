export { GoaltenderTabs as default } from '../../../../src/navigation/TabLayouts';

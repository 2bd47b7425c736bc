import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabDefinition } from './TabBar';
import { ViewerAccessGate } from '../components/viewer';

const ANALYTICS_TAB: TabDefinition = { name: 'analytics', title: 'Analytics', icon: 'chart-line' };
const ACHIEVEMENTS_TAB: TabDefinition = { name: 'achievements', title: 'Achievements', icon: 'shield-star' };

const GOALTENDER_TABS: TabDefinition[] = [
    { name: 'home', title: 'Home', icon: 'home-variant' },
    { name: 'seasons', title: 'Seasons', icon: 'calendar-month' },
    ANALYTICS_TAB,
    ACHIEVEMENTS_TAB,
    { name: 'sharing', title: 'Sharing', icon: 'account-group' },
];

const VIEWER_TABS: TabDefinition[] = [{ name: 'games', title: 'Games', icon: 'hockey-puck' }, ANALYTICS_TAB, ACHIEVEMENTS_TAB];

interface TabNavigatorProps {
    tabs: TabDefinition[];
    backBehavior: 'firstRoute' | 'none';
    params?: Record<string, string>;
}

function TabNavigator({ tabs, backBehavior, params }: TabNavigatorProps): ReactElement {
    return (
        <Tabs
            backBehavior={backBehavior}
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} tabs={tabs} />}
        >
            {tabs.map((tab) => (
                <Tabs.Screen key={tab.name} name={tab.name} initialParams={params} />
            ))}
        </Tabs>
    );
}

export function GoaltenderTabs(): ReactElement {
    return <TabNavigator tabs={GOALTENDER_TABS} backBehavior="firstRoute" />;
}

export function ViewerTabs(): ReactElement {
    const { ownerId } = useLocalSearchParams<{ ownerId: string }>();
    return (
        <ViewerAccessGate>
            <TabNavigator tabs={VIEWER_TABS} backBehavior="none" params={{ ownerId }} />
        </ViewerAccessGate>
    );
}

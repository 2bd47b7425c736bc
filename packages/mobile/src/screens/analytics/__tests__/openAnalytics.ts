import { buildCareer } from '@creasebook/shared/src/__tests__/builders';

import { pressControl, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';

export async function openAnalytics(gamesByStartYear, tab?: string) {
    const phone = new TestPhone();
    const { user, deviceSecret } = phone.server.seedAccount();
    const career = buildCareer(gamesByStartYear);
    phone.server.seedRecords(user.id, career);
    const app = await renderApp(phone, { deviceSecret, url: '/analytics' });
    if (tab) {
        await pressControl('tab', tab);
    }
    return { ...app, phone, career };
}

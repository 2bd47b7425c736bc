import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildCareer } from '../../../../../shared/src/__tests__/builders';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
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

export async function chooseOption(label: string, optionLabel: string) {
    if (Platform.OS === 'ios') {
        await pressButton(new RegExp(`^${label}: `));
    }
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    fireEvent(picker, 'valueChange', picker.props.children.find(({ props }) => props.label === optionLabel).props.value);
    await advanceTime();
    if (Platform.OS === 'ios') {
        await pressButton('Done');
    }
}

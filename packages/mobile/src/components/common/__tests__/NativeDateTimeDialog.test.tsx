import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../../test/renderApp';
import { renderComponent } from '../../../../test/renderComponent';
import { NativeDateTimeDialog } from '../NativeDateTimeDialog';

const INITIAL_DATE = new Date('2027-01-09T16:30');
const PICKED_DATE = new Date('2027-01-16T16:30');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: -480 } };

function createDialog(onConfirm = jest.fn()) {
    return <NativeDateTimeDialog title="Date" mode="date" value={INITIAL_DATE} onConfirm={onConfirm} onDismiss={jest.fn()} />;
}

if (Platform.OS === 'android') {
    const openDialog = jest.mocked(DateTimePickerAndroid.open);

    beforeEach(() => openDialog.mockClear());

    it('confirms the date that the system dialog returns', async () => {
        const onConfirm = jest.fn();
        await renderComponent(createDialog(onConfirm));

        openDialog.mock.calls[0][0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

        expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
    });

    it('does not reopen the system dialog on a re-render', async () => {
        await renderComponent(createDialog());

        screen.rerender(createDialog());

        expect(openDialog).toHaveBeenCalledTimes(1);
    });
} else {
    it.each([
        ['confirms the picked date on Done', 'Done', [[PICKED_DATE]]],
        ['discards the picked date on Cancel', 'Cancel', []],
    ])('%s', async (_name, buttonName, expectedCalls) => {
        const onConfirm = jest.fn();
        await renderComponent(createDialog(onConfirm));

        fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_DATE);
        await pressButton(buttonName);

        expect(onConfirm.mock.calls).toEqual(expectedCalls);
    });
}

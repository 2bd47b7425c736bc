import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

interface SwitchRowProps {
    title: string;
    description?: string;
    leading?: ReactNode;
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
    return (
        <ListRow {...rowProps} trailing={<Switch accessibilityLabel={rowProps.title} value={value} onValueChange={onChange} />} />
    );
}

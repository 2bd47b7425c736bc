import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { brandColors } from '../src/styles';

export function listAccentButtonLabels() {
    return screen
        .getAllByRole('button')
        .filter((button) => StyleSheet.flatten(button.props.style)?.backgroundColor === brandColors.accent)
        .map((button) => button.props.accessibilityLabel);
}

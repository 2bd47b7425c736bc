import { Dimensions } from 'react-native';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 834, height: 1112 } };

/** Call it before rendering. */
export function setWindowSize(sizeName: keyof typeof WINDOW_SIZES) {
    const metrics = { ...WINDOW_SIZES[sizeName], scale: 3, fontScale: 1 };
    Dimensions.set({ window: metrics, screen: metrics });
}

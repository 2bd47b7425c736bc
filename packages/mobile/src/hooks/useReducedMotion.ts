import { useAppTheme } from '../styles';

/** The app's theme provider sets the animation scale to 0 when the system's reduced-motion setting is on. */
export function useReducedMotion(): boolean {
    return useAppTheme().animation.scale === 0;
}

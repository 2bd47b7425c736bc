import { setWindowSize } from '../windowSize';

// The preset's window is 750 points wide, which would select the tablet layouts.
beforeEach(() => setWindowSize('phone'));

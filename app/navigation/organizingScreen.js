import * as screens from '../screens/organizing';

export const organizingScreen = name => screens[name];

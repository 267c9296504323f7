export const launch = start => start();

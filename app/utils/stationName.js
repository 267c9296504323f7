import i18next from '../locales';

/** Only the main station may have no name of its own. */
export const stationName = ({ name }) => name || i18next.t('mainStation');

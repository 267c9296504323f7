// eslint-disable-next-line global-require -- it runs when a map first shows
export const loadMap = async () => require('./ClusteredMap');

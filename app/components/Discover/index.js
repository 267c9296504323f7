export { default as CitySheet } from './CitySheet';
export { default as Controls } from './Controls';
export { default as ResultList } from './ResultList';
export { default as ResultMap } from './ResultMap';

export { default as CitySheet } from './CitySheet';
export { default as Controls } from './Controls';
export { default as Results } from './Results';

export { DrawnMap as AreaMap } from './DrawnMap';

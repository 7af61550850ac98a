export { estimateBac } from './bac';
export { assessRisk } from './risk';

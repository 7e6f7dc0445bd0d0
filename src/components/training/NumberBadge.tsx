export { NumberBadge } from '../common/NumberBadge';

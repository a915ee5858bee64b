export { InlineThreadCreator } from './inline-thread-creator';

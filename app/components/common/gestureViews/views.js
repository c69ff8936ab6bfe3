export { default as SlidingPanel } from './SlidingPanel';
export { default as ZoomablePhoto } from './ZoomablePhoto';

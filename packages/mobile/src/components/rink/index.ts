export { NetDrawing } from './NetDrawing';
export { RinkDrawing } from './RinkDrawing';
export { ShotMarker, ShotMarkers } from './ShotMarkers';

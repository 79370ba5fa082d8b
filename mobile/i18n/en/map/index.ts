import { drawing } from './drawing';
import { tools } from './tools';

export const map = {
  tools,
  drawing,
  findMarker: 'Find marker {{findNumber}}: {{name}}',
  unnumberedFindMarker: 'Find marker: {{name}}',
  flagMarker: 'Flag marker',
  flagMarkerWithNote: 'Flag marker: {{note}}',
  markerStack: '{{label}}, and {{hiddenCount}} more here',
} as const;

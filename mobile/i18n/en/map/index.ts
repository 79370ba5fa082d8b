import { drawing } from './drawing';
import { tools } from './tools';

export const map = {
  tools,
  drawing,
  findMarker: 'Find marker {{findNumber}}: {{name}}',
  unnumberedFindMarker: 'Find marker: {{name}}',
  flagMarker: 'Flag marker {{flagNumber}}',
  dugFlagMarker: 'Flag marker {{flagNumber}}, dug',
  flagMarkerWithNote: 'Flag marker {{flagNumber}}: {{note}}',
  markerStack: '{{label}}, and {{hiddenCount}} more here',
  scale: 'Map scale: {{length}}',
  trash: {
    action: 'Trash',
    saved: 'Trash logged · {{itemCount}} so far',
    layer: 'Trash',
    layerHint: 'See where you dug it',
  },
} as const;

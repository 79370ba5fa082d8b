export const map = {
  findMarker: 'Find marker {{findNumber}}: {{name}}',
  flagMarker: 'Flag marker',
  flagMarkerWithNote: 'Flag marker: {{note}}',
  markerStack: '{{label}}, and {{hiddenCount}} more here',
} as const;

export const drawing = {
  vertex: 'Point {{vertexNumber}}',
  addAtPosition: 'Add point here',
  addAtPositionLabel: 'Add point here, at my position',
  showPosition: 'Show my position',
  clear: 'Clear all points',
  area: 'Area',
  length: { line: 'Distance', polygon: 'Perimeter' },
  noValue: '–',
  hints: {
    line: 'Tap the map to add points along the way.',
    polygon: 'Tap each corner in turn, or walk the edge and add points as you go.',
    edit: 'Tap to add a point. Hold and drag one to move it.',
    closeLoop: 'Tap the first point to close the loop. Hold and drag a point to move it.',
    full: 'That’s as many points as fit. Drag them to adjust.',
    selfCrossing:
      'The outline crosses itself at the ring, so it has no area. Drag a point to untangle it, or undo.',
  },
} as const;

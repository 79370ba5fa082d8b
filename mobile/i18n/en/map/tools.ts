export const tools = {
  title: 'Tools',
  heatmap: {
    title: 'Heatmap',
    hint: 'Passes in your live hunt',
    passes: 'Passes',
    maxPassCount: '{{passCount}}+',
    legend:
      'Heatmap legend: yellow for one pass, orange for two, red for three and magenta for four or more',
  },
  grid: {
    title: 'Grid',
    hint: 'The same on every visit',
    sizeLabel: 'Grid size',
    legend: '{{size}} grid',
    zoomHint: 'Zoom in for the {{size}} grid',
  },
  measure: {
    title: 'Measure',
    shapes: { line: 'Distance', polygon: 'Area' },
    hint: 'Distance and area',
    precise: 'More precisely, {{value}} {{unit}}',
  },
} as const;

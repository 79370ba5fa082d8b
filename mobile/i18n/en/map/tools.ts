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
    size: { metric: '{{sizeM}} m', imperial: '{{sizeM}} m · {{feet}}' },
    legend: '{{sizeM}} m grid',
    zoomHint: 'Zoom in for the {{sizeM}} m grid',
  },
  measure: {
    title: 'Measure',
    shapes: { line: 'Distance', polygon: 'Area' },
    hint: 'Distance and area',
    precise: 'More precisely, {{value}} {{unit}}',
  },
} as const;

import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MoodChartProps } from './mood-chart';

const MoodChart = lazy(async () => ({ default: (await import('./mood-chart')).MoodChart }));

/**
 * Draws a chart at the top of its parent, with one equal column per score. The chart library loads
 * on demand, so the parent reserves `height` and renders the labels and their text equivalents.
 */
export function ChartLayer({ top, ...props }: Omit<MoodChartProps, 'width'> & { top: number }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={[styles.layer, { top, height: props.height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Suspense>{width > 0 && <MoodChart {...props} width={width} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

import { LinearGradient } from '@shopify/react-native-skia';
import { memo } from 'react';
import { Area, CartesianChart, Line } from 'victory-native';
import type { ChartModel } from './chart-model';

/**
 * victory-native rounds the y domain outward, which would shift the line against ChartAxes. This
 * domain is already round, and the viewport selects the exact range.
 */
const ELEVATION_DOMAIN_M: [number, number] = [-10_000, 10_000];

/** The line and its fill. ChartAxes draws the axes as native text, so Skia loads no font. */
export const ChartPlot = memo(function ChartPlot({
  model,
  color,
}: {
  model: ChartModel;
  color: string;
}) {
  return (
    <CartesianChart
      data={model.samples}
      xKey="distanceM"
      yKeys={['elevM']}
      domain={{ x: [0, model.lengthM], y: ELEVATION_DOMAIN_M }}
      viewport={{ y: [model.axisMinM, model.axisMaxM] }}
      xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
      yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
      frame={{ lineWidth: 0 }}
    >
      {({ points, chartBounds }) => (
        <>
          <Area points={points.elevM} y0={chartBounds.bottom}>
            <LinearGradient
              start={{ x: 0, y: chartBounds.top }}
              end={{ x: 0, y: chartBounds.bottom }}
              colors={[`${color}55`, `${color}08`]}
            />
          </Area>
          <Line
            points={points.elevM}
            color={color}
            strokeWidth={2.5}
            strokeCap="round"
            strokeJoin="round"
          />
        </>
      )}
    </CartesianChart>
  );
});

import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { toEpochDay } from '../../domain/calendar/calendarDate';
import type { ForecastResult } from '../../domain/forecast/forecastMedication';
import {
  sampleStock,
  sampleStockCurve,
  type StockSample,
} from '../../domain/forecast/sampleStockCurve';
import { useTheme } from '../../shared/theme/useTheme';

const HEIGHT = 104;
/** Keeps the markers inside the drawing. */
const INSET = 7;
const BASELINE_Y = HEIGHT - INSET;

type StockChartProps = { result: ForecastResult; dayCount: number; label: string };

/** Stock over the next `dayCount` days, with markers for today, the reorder day and the end. */
export function StockChart({ result, dayCount, label }: StockChartProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const toPoint = ({ dayOffset, quantity }: StockSample) => ({
    cx: INSET + (dayOffset / dayCount) * (width - 2 * INSET),
    cy: BASELINE_Y - (quantity / result.balance.level.quantity) * (BASELINE_Y - INSET),
  });
  const curvePath = `M${sampleStockCurve(result, dayCount)
    .map(toPoint)
    .map(({ cx, cy }) => `${cx} ${cy}`)
    .join('L')}`;
  const { forecast, balance } = result;
  const isRunOut = forecast.kind === 'runsOut';
  const reorderOffset = isRunOut ? toEpochDay(forecast.reorderDate) - balance.level.day : 0;
  const reorderPoint =
    reorderOffset > 0 && reorderOffset <= dayCount
      ? toPoint(sampleStock(result, reorderOffset))
      : null;
  const markerProps = { r: 5, strokeWidth: 2.5, fill: colors.surface };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={`${curvePath}V${BASELINE_Y}H${INSET}Z`} fill={`url(#${gradientId})`} />
          <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.controlTrack} />
          <Path
            d={curvePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {reorderPoint && (
            <>
              <Line
                x1={reorderPoint.cx}
                x2={reorderPoint.cx}
                y1={reorderPoint.cy}
                y2={BASELINE_Y}
                stroke={colors.warning}
                strokeDasharray={[3, 3]}
              />
              <Circle {...reorderPoint} {...markerProps} stroke={colors.warning} />
            </>
          )}
          <Circle {...toPoint(sampleStock(result, 0))} {...markerProps} stroke={colors.accent} />
          <Circle
            {...toPoint(sampleStock(result, dayCount))}
            {...markerProps}
            stroke={isRunOut ? colors.danger : colors.success}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });

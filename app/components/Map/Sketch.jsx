import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { AppText, Icon, Touch } from '../common';
import { fitInto, pathThrough, placeLabels, scaleBar, thinned } from './geometry';
import MapLabel, { labelSize, marksAt } from './MapLabel';

/**
 * @typedef {object} Mark
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} title
 * @property {string} detail
 * @property {string} name what a screen reader says
 * @property {string} tone
 * @property {Function} [onPress]
 */

const PADDING = 40;
const WIDEST_SCALE = 90;

/** Lines one scale bar apart. */
function gridPath({ width, height }, step) {
  const lines = [];
  for (let x = SPACE.md; x < width; x += step) lines.push(`M${x} 0V${height}`);
  for (let y = height - SPACE.md; y > 0; y -= step) lines.push(`M0 ${y}H${width}`);
  return lines.join('');
}

function layOut(route, allMarks, merge, area) {
  const { metresPerPixel, toPixel } = fitInto(route ?? allMarks, area, PADDING);
  const marks = marksAt(toPixel, allMarks, merge);
  const line = thinned(route?.map(toPixel) ?? [], 1.5);
  const dots = marks.map(toPixel);
  const reserved = [
    { x: 0, y: area.height - 36, width: WIDEST_SCALE + SPACE.md, height: 36 },
    { x: area.width - 40, y: 0, width: 40, height: 30 },
  ];
  const boxes = placeLabels(dots, { size: labelSize(marks[0]), area, reserved, line });
  return { marks, line: pathThrough(line), dots, boxes, scale: scaleBar(metresPerPixel, WIDEST_SCALE) };
}

/**
 * A route and marks drawn to scale on a plain grid, north up, for when there is no street map.
 * @param {{label: string, route?: object[], marks: Mark[], merge?: (marks: Mark[]) => Mark, width: number, height: number}} props
 */
export default function Sketch({ label, route, marks: allMarks, merge, width, height }) {
  const { colors, tones } = useTheme();
  const { marks, line, dots, boxes, scale } = useMemo(
    () => layOut(route, allMarks, merge, { width, height }),
    [route, allMarks, merge, width, height],
  );
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

  return (
    <>
      <View accessible role="img" aria-label={label}>
        <Svg width={width} height={height}>
          <Path d={gridPath({ width, height }, scale.pixels)} stroke={colors.border} />
          {route && <Path d={line} {...stroke} stroke={colors.card} strokeWidth={8} />}
          {route && <Path d={line} {...stroke} stroke={colors.accent} strokeWidth={3.5} />}
          {marks.map(({ id, tone }, index) => {
            const [{ x, y }, box, ink] = [dots[index], boxes[index], tones[tone].text];
            return (
              <G key={id}>
                {box && <Line x1={x} y1={y} x2={box.x + box.width / 2} y2={box.y + box.height / 2} stroke={ink} />}
                <Circle cx={x} cy={y} r={7} fill={ink} stroke={colors.card} strokeWidth={2.5} />
              </G>
            );
          })}
        </Svg>
      </View>
      <View aria-hidden style={[styles.scale, { minWidth: scale.pixels }]}>
        <AppText variant="caption" color="soft" maxFontSizeMultiplier={1.2}>
          {scale.label}
        </AppText>
        <View style={[styles.bar, { width: scale.pixels, borderColor: colors.soft }]} />
      </View>
      <View aria-hidden style={styles.north}>
        <Icon name="arrow-up" size={12} color="soft" />
        <AppText variant="caption" color="soft" maxFontSizeMultiplier={1.2}>
          N
        </AppText>
      </View>
      {marks.map((mark, index) => {
        if (!boxes[index]) return null;
        const style = { position: 'absolute', left: boxes[index].x, top: boxes[index].y };
        return mark.onPress ? (
          <Touch key={mark.id} aria-label={mark.name} onPress={mark.onPress} style={style}>
            <MapLabel mark={mark} />
          </Touch>
        ) : (
          <View key={mark.id} style={style}>
            <MapLabel mark={mark} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: SPACE.md, bottom: SPACE.md - 2 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
  north: { position: 'absolute', top: SPACE.sm, right: SPACE.md, flexDirection: 'row', alignItems: 'center' },
});

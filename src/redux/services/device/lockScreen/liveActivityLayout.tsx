import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  environment,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { Countdown } from '@tea/core/alerts/countdownOf';
import type { SystemColors } from '../systemColors';

type Props = Countdown & { colors: SystemColors['dark'] };

/** Runs as text in the widget extension: it can use its arguments and @expo/ui, nothing else. */
export function liveActivityLayout(
  props: Props,
  activity: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = props.colors;
  const interval = { lower: new Date(props.startsAt), upper: new Date(props.endsAt) };
  const cup = <Image systemName="cup.and.saucer.fill" size={16} color={colors.brassInk} />;

  const clock = (size: number) => {
    if (activity.isStale) return <Image systemName="checkmark" size={size} color={colors.teaInk} />;
    // Timer text takes all the width that it is offered, so it gets a fixed one.
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors.teaInk),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      frame({ width: size * 3.2, alignment: 'trailing' }),
      environment('locale', props.locale),
    ];
    if (props.pausedClock) return <Text modifiers={modifiers}>{props.pausedClock}</Text>;
    return <Text countsDown timerInterval={interval} modifiers={modifiers} />;
  };

  const summary = (
    <VStack spacing={8}>
      <HStack>
        <VStack alignment="leading" modifiers={[foregroundStyle(colors.ink), lineLimit(1)]}>
          <Text modifiers={[font({ size: 18, weight: 'bold' })]}>
            {activity.isStale ? props.readyTitle : props.title}
          </Text>
          <Text modifiers={[font({ size: 14 })]}>{props.teaName}</Text>
        </VStack>
        <Spacer />
        {clock(36)}
      </HStack>
      {activity.isStale || props.pausedClock ? null : (
        <ProgressView
          timerInterval={interval}
          countsDown={false}
          modifiers={[tint(colors.teaInk), labelsHidden()]}
        />
      )}
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.ground)]}>
        {summary}
      </VStack>
    ),
    compactLeading: cup,
    compactTrailing: clock(14),
    minimal: cup,
    expandedBottom: summary,
  };
}

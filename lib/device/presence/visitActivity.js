import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';

// This function is compiled to a string and run by the widget extension. It can
// use its props and the imports above, and nothing else from this bundle.
function layout({ collegeName, startedAt, photoUrl, noteUrl }) {
  'widget';
  const symbol = <Image systemName="graduationcap.fill" />;
  const name = (
    <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(2)]}>
      {collegeName}
    </Text>
  );
  // A timer takes all the width that it is offered.
  const timer = (maxWidth) => (
    <Text
      date={new Date(startedAt)}
      dateStyle="timer"
      modifiers={[
        monospacedDigit(),
        multilineTextAlignment('trailing'),
        frame({ maxWidth }),
      ]}
    />
  );
  // A Link opens the app, which a widget's Button cannot.
  const action = (label, systemName, destination) => (
    <Link destination={destination}>
      <HStack spacing={6} modifiers={[frame({ minWidth: 120, minHeight: 44 })]}>
        <Image systemName={systemName} />
        <Text>{label}</Text>
      </HStack>
    </Link>
  );
  const actions = (
    <HStack spacing={12}>
      {action('Photo', 'camera.fill', photoUrl)}
      {action('Note', 'square.and.pencil', noteUrl)}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={8}>
          {symbol}
          {name}
          <Spacer />
          {timer(90)}
        </HStack>
        {actions}
      </VStack>
    ),
    compactLeading: symbol,
    compactTrailing: timer(60),
    minimal: symbol,
    expandedLeading: symbol,
    expandedCenter: name,
    expandedTrailing: timer(90),
    expandedBottom: actions,
  };
}

export const visitActivity = createLiveActivity('VisitActivity', layout);

import {
  Circle,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import {
  INITIAL_COMMON_PROPS,
  INITIAL_CONTENT,
  WIDGET_NAME,
  type CommonLayoutProps,
  type LayoutContent,
  type LayoutRow,
} from '../../widget/layout-props';

interface IosLayoutProps extends CommonLayoutProps {
  content: LayoutContent;
}

type FontOptions = Parameters<typeof font>[0];

/**
 * The `widget` directive turns this function into a string that a separate runtime evaluates.
 * It can refer only to its parameters and to the exports of @expo/ui, under their own names.
 */
function IosWidgetLayout(props: IosLayoutProps, environment: WidgetEnvironment) {
  'widget';
  const content = props.content;
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const colors = props.palette[scheme];
  const isLarge = environment.widgetFamily === 'systemLarge';
  const metrics = isLarge
    ? { rowCount: 5, rowHeight: { min: 44, max: 58 }, buttonSize: 44, verticalPadding: 16 }
    : { rowCount: 3, rowHeight: { min: 28, max: 40 }, buttonSize: 32, verticalPadding: 10 };
  // A tinted home screen draws every opaque shape in one color, which would hide the plus sign.
  const isTinted = environment.widgetRenderingMode === 'accented';
  // iOS 16, which reports no content margins, also has no container background.
  const backgroundModifier = environment.widgetContentMargins
    ? containerBackground(colors.surface, 'widget')
    : background(colors.surface);
  const noticeSymbols = {
    empty: 'bell',
    paused: 'pause.circle',
    outdated: 'arrow.clockwise',
  } as const;

  function renderText(text: string, color: string, fontOptions: FontOptions, priority = 0) {
    const modifiers = [font(fontOptions), foregroundStyle(color), lineLimit(1)];
    return <Text modifiers={modifiers.concat(layoutPriority(priority))}>{text}</Text>;
  }

  // The runtime has no layoutDirection modifier, so mirroring reverses the children.
  function renderLine(children: ReactElement[]) {
    return <HStack spacing={10}>{props.isMirrored ? children.reverse() : children}</HStack>;
  }

  function renderRow(row: LayoutRow, index: number) {
    const timeColor = index === 0 ? colors.accentText : colors.textSecondary;
    const timeWeight = index === 0 ? 'semibold' : 'regular';
    const { min, max } = metrics.rowHeight;
    return (
      <Link key={row.key} destination={row.url}>
        <ZStack alignment="top">
          {index > 0 && (
            <Rectangle
              modifiers={[
                foregroundStyle(colors.separator),
                frame({ height: 1 }),
                opacity(isTinted ? 0.2 : 1),
              ]}
            />
          )}
          <VStack modifiers={[frame({ minHeight: min, maxHeight: max })]}>
            {renderLine([
              <Circle
                key="dot"
                modifiers={[foregroundStyle(row.color[scheme]), frame({ width: 8, height: 8 })]}
              />,
              renderText(row.title, colors.textPrimary, { textStyle: 'callout', weight: 'medium' }),
              <Spacer key="spacer" minLength={0} />,
              renderText(
                row.timeText,
                timeColor,
                { textStyle: 'subheadline', weight: timeWeight },
                1,
              ),
            ])}
          </VStack>
        </ZStack>
      </Link>
    );
  }

  const heading = (
    <VStack alignment={props.isMirrored ? 'trailing' : 'leading'} spacing={2}>
      {renderText(props.title, colors.textPrimary, { textStyle: 'headline' })}
      {isLarge &&
        content.kind === 'list' &&
        renderText(content.dateText, colors.textSecondary, { textStyle: 'footnote' })}
    </VStack>
  );
  const addButton = (
    <Link destination={props.addUrl} modifiers={[accessibilityLabel(props.addLabel)]}>
      <ZStack modifiers={[frame({ width: metrics.buttonSize, height: metrics.buttonSize })]}>
        <Circle modifiers={[foregroundStyle(colors.accent), opacity(isTinted ? 0.25 : 1)]} />
        <Image systemName="plus" size={isLarge ? 18 : 15} color={colors.onAccent} />
      </ZStack>
    </Link>
  );

  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ horizontal: 16, vertical: metrics.verticalPadding }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' }),
        dynamicTypeSize({ max: isLarge ? 'xxxLarge' : 'xLarge' }),
        backgroundModifier,
        widgetURL(props.appUrl),
      ]}
    >
      {renderLine([heading, <Spacer key="spacer" minLength={0} />, addButton])}
      {content.kind === 'list' ? (
        content.rows.slice(0, metrics.rowCount).map(renderRow)
      ) : (
        <VStack spacing={4} modifiers={[frame({ maxHeight: Infinity })]}>
          <Image
            systemName={noticeSymbols[content.kind]}
            size={isLarge ? 32 : 22}
            color={colors.accentText}
            modifiers={[accessibilityHidden()]}
          />
          {renderText(content.headline, colors.textPrimary, { textStyle: 'headline' })}
          {renderText(content.description, colors.textSecondary, { textStyle: 'footnote' })}
        </VStack>
      )}
    </VStack>
  );
}

/** Created at module level, where expo-widgets finds the initial layout at build time. */
export const iosWidget = createWidget(WIDGET_NAME, IosWidgetLayout, {
  ...INITIAL_COMMON_PROPS,
  content: INITIAL_CONTENT,
});

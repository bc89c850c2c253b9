import { Box, Column, Image, LazyColumn, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  size,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import {
  INITIAL_COMMON_PROPS,
  INITIAL_CONTENT,
  WIDGET_NAME,
  type CommonLayoutProps,
  type LayoutContent,
  type LayoutRow,
} from '../../widget/layout-props';

interface AndroidLayoutProps extends CommonLayoutProps {
  fontScale: number;
  /** Android has no timeline of its own, so the layout selects the current entry. */
  entries: { startsAtMs: number; content: LayoutContent }[];
}

/**
 * The `widget` directive turns this function into a string that a separate runtime evaluates.
 * It can refer only to its parameters and to the exports of @expo/ui, under their own names.
 */
function AndroidWidgetLayout(props: AndroidLayoutProps, environment: WidgetEnvironment) {
  'widget';
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const colors = props.palette[scheme];
  const startedEntries = props.entries.filter((entry) => entry.startsAtMs <= Date.now());
  const content = (startedEntries.at(-1) ?? props.entries[0])?.content;
  const scaleText = (sizeDp: number) => Math.ceil(sizeDp * Math.max(1, props.fontScale));

  // Glance sets the text direction from the device's language; an isolate restores the text's own.
  function renderText(text: string, color: string, fontSize: number, weight?: 'bold') {
    return (
      <Text color={color} maxLines={1} style={{ fontSize, fontWeight: weight ?? 'normal' }}>
        {`\u2068${text}\u2069`}
      </Text>
    );
  }

  // Widgets ignore the weight modifier, so a row is a stack of layers that each inset their child.
  function renderLayer(edge: 'start' | 'end', child: ReactNode, startInset = 0, endInset = 0) {
    const isAtHostStart = (edge === 'start') !== props.isMirrored;
    const insets = props.isMirrored
      ? padding(endInset, 0, startInset, 0)
      : padding(startInset, 0, endInset, 0);
    return (
      <Box
        contentAlignment={isAtHostStart ? 'centerStart' : 'centerEnd'}
        modifiers={[fillMaxSize(), insets]}
      >
        {child}
      </Box>
    );
  }

  function renderIcon(drawable: string, tint: string, sizeDp: number, label?: string) {
    return (
      <Image
        source={{ uri: drawable }}
        tint={tint}
        contentDescription={label}
        modifiers={[size(sizeDp, sizeDp)]}
      />
    );
  }

  function renderRow(row: LayoutRow, index: number) {
    const timeWidthDp = scaleText(row.timeText.length * 7.5);
    const time =
      index === 0
        ? renderText(row.timeText, colors.accentText, 14, 'bold')
        : renderText(row.timeText, colors.textSecondary, 14);
    return (
      <Box key={row.key} modifiers={[fillMaxWidth(), height(scaleText(44)), openURL(row.url)]}>
        {index > 0 && (
          <Spacer modifiers={[fillMaxWidth(), height(1), background(colors.separator)]} />
        )}
        {renderLayer('start', renderIcon('widget_circle', row.color[scheme], 8))}
        {renderLayer('start', renderText(row.title, colors.textPrimary, 16), 20, timeWidthDp + 12)}
        {renderLayer('end', time)}
      </Box>
    );
  }

  const heading = (
    <Column horizontalAlignment={props.isMirrored ? 'end' : 'start'}>
      {renderText(props.title, colors.textPrimary, 17, 'bold')}
      {content?.kind === 'list' && renderText(content.dateText, colors.textSecondary, 13)}
    </Column>
  );
  const addButton = (
    <Box contentAlignment="center" modifiers={[size(48, 48), openURL(props.addUrl)]}>
      {renderIcon('widget_circle', colors.accent, 44)}
      {renderIcon('widget_add', colors.onAccent, 20, props.addLabel)}
    </Box>
  );

  return (
    <Column
      modifiers={[
        fillMaxSize(),
        background(colors.surface),
        cornerRadius(20),
        padding(16, 12, 16, 8),
      ]}
    >
      <Box modifiers={[fillMaxWidth(), height(scaleText(52)), openURL(props.appUrl)]}>
        {renderLayer('start', heading, 0, 56)}
        {renderLayer('end', addButton)}
      </Box>
      {content?.kind === 'list' && (
        <LazyColumn modifiers={[fillMaxSize()]}>{content.rows.map(renderRow)}</LazyColumn>
      )}
      {content !== undefined && content.kind !== 'list' && (
        <Column
          horizontalAlignment="center"
          verticalAlignment="center"
          modifiers={[fillMaxSize(), openURL(props.appUrl)]}
        >
          {renderIcon(`widget_${content.kind}`, colors.accentText, 28)}
          <Spacer modifiers={[height(6)]} />
          {renderText(content.headline, colors.textPrimary, 16, 'bold')}
          {renderText(content.description, colors.textSecondary, 13)}
        </Column>
      )}
    </Column>
  );
}

/** Created at module level, where expo-widgets finds the initial layout at build time. */
export const androidWidget = createWidget(WIDGET_NAME, AndroidWidgetLayout, {
  ...INITIAL_COMMON_PROPS,
  fontScale: 1,
  entries: [{ startsAtMs: 0, content: INITIAL_CONTENT }],
});
